import { sumBy } from 'es-toolkit'

import type { ThumbnailFile, ThumbnailFolder } from '@/types/thumbnails'

import { fetchThroughGateway } from './gateway'

export function createBrowserThumbnailFolder(): ThumbnailFolder {
  const files = new Map<string, ThumbnailFile & { uri: string }>()
  const list = () => [...files.values()]

  function remove(name: string): void {
    const file = files.get(name)
    if (file) URL.revokeObjectURL(file.uri)
    files.delete(name)
  }

  return {
    find: (name) => files.get(name)?.uri ?? null,
    async download(name, source, signal) {
      const response = await fetchThroughGateway(source, { signal })
      if (!response.ok) throw new Error(`The response has status ${response.status}`)
      const picture = await response.blob()
      const uri = URL.createObjectURL(picture)
      files.set(name, { name, uri, size: picture.size, savedAt: Date.now() })
      return uri
    },
    remove,
    removeMany: async (names) => names.forEach(remove),
    list: async () => list(),
    totalBytes: async () => sumBy(list(), (file) => file.size),
    clear: async () => list().forEach((file) => remove(file.name)),
  }
}
