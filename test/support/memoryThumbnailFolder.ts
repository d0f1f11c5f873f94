import { sumBy } from 'es-toolkit'

import type { Http } from '@/types/http'
import type { ThumbnailFile, ThumbnailFolder } from '@/types/thumbnails'

/** Really fetches each thumbnail, and keeps only its name and size. */
export function createMemoryThumbnailFolder(http: Http) {
  const files = new Map<string, ThumbnailFile>()
  const uriOf = (name: string) => `file:///cache/thumbnails/${name}`

  const folder: ThumbnailFolder = {
    find: (name) => (files.has(name) ? uriOf(name) : null),
    async download(name, source, signal) {
      const { status, body } = await http({ method: 'GET', ...source, signal })
      if (status !== 200) throw new Error(`Unable to download: status ${status}`)
      files.set(name, { name, size: body.length, savedAt: Date.now() })
      return uriOf(name)
    },
    remove: (name) => files.delete(name),
    removeMany: async (names) => names.forEach((name) => files.delete(name)),
    list: async () => [...files.values()],
    totalBytes: async () => sumBy([...files.values()], (file) => file.size),
    clear: async () => files.clear(),
  }
  return { ...folder, files }
}
