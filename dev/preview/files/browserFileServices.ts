import { getDocumentAsync } from 'expo-document-picker'

import { nameOf } from '@/lib/files/paths'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { FileServices, LocalPath, PickedFile } from '@/types/localFiles'

import { blobAt, blobs, browserLocalFiles } from './browserDisk'
import { browserFileTransport } from './browserFileTransport'

export const browserFileServices: FileServices = {
  localFiles: browserLocalFiles,
  fileTransport: browserFileTransport,
  fileDialogs: {
    pickDocuments: ({ multiple }) => pick(['*/*'], multiple),
    pickPhotos: () => pick(['image/*', 'video/*'], true),
    share: async (path) => saveToComputer(path),
    openIn: async (path) => saveToComputer(path),
    view: async (path) => (/\.pdf$/i.test(path) ? openPdfInTab(path) : saveToComputer(path)),
    async saveToFolder(paths) {
      paths.forEach(saveToComputer)
      return true
    },
  },
}

async function pick(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ type, multiple, base64: false })
  return Array.from(output ?? [], (file) => {
    const uri = `${SCRATCH_FOLDER}/${crypto.randomUUID()}`
    blobs.set(uri, file)
    return { uri, name: file.name, size: file.size, mtime: file.lastModified }
  })
}

function openPdfInTab(path: LocalPath): void {
  window.open(URL.createObjectURL(new Blob([blobAt(path)], { type: 'application/pdf' })))
}

function saveToComputer(path: LocalPath): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blobAt(path))
  link.download = nameOf(path)
  link.click()
  URL.revokeObjectURL(link.href)
}
