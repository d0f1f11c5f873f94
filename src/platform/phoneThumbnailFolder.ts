import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import type { ThumbnailFolder } from '@/types/thumbnails'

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

  list: () =>
    folder()
      .list()
      .filter((item) => item instanceof File)
      .map(({ name, size, lastModified }) => ({ name, size, savedAt: lastModified ?? 0 })),

  totalBytes: () => folder().size ?? 0,

  clear: () => folder().delete(),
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
