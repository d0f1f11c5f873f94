import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy'

import type { ThumbnailFile, ThumbnailFolder } from '@/types/thumbnails'

export const phoneThumbnailFolder: ThumbnailFolder = {
  find(name) {
    const file = new File(folder(), name)
    return file.exists ? file.uri : null
  },

  async download(name, { url, headers }, signal) {
    // Android writes straight into the destination, where half a picture would pass for a whole.
    const partName = `${randomUUID()}.part`
    const part = new File(folder(), partName)
    const file = new File(folder(), name)
    try {
      await File.downloadFileAsync(url, part, { headers, signal })
      await part.move(file, { overwrite: true })
      return file.uri
    } finally {
      remove(partName)
    }
  },

  remove,

  // One call at a time, since all of Expo's modules share the queue that these run on.
  async removeMany(names) {
    const { uri } = folder()
    for (const name of names) await deleteAsync(Paths.join(uri, name), { idempotent: true })
  },

  async list() {
    const { uri } = folder()
    const files: ThumbnailFile[] = []
    for (const name of await readDirectoryAsync(uri)) {
      const info = await getInfoAsync(Paths.join(uri, name))
      if (info.exists) files.push({ name, size: info.size, savedAt: info.modificationTime * 1000 })
    }
    return files
  },

  async totalBytes() {
    const info = await getInfoAsync(folder().uri)
    return info.exists ? info.size : 0
  },

  clear: async () => deleteAsync(folder().uri, { idempotent: true }),
}

/** Made on demand, since the system may empty the cache at any time. */
function folder(): Directory {
  const directory = new Directory(Paths.cache, 'thumbnails')
  if (!directory.exists) directory.create()
  return directory
}

function remove(name: string): void {
  const file = new File(folder(), name)
  if (file.exists) file.delete()
}
