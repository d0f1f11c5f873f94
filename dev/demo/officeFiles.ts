import { range } from 'es-toolkit'

import { readMedia, readPhotos } from './sampleMedia'
import type { FileTree } from '../nas/files/fileTree'

const DOCUMENTS = [
  '/projects/Harbour office/Brief.pdf',
  '/projects/Harbour office/Drawings, revision C.pdf',
  '/projects/Trail signs/Quote.pdf',
  '/docs/Handbook.pdf',
  ...range(1001, 1025).map((number) => `/docs/Invoices/Invoice ${number}.pdf`),
]

export function addOfficeFiles(files: FileTree): void {
  DOCUMENTS.forEach((path) => files.write(path, readMedia('document.pdf')))
  files.enableRecycleBin('/projects')
  files.write(
    '/projects/Plan.md',
    '# This quarter\n\n- Hand over the harbour office\n- Order the signs\n',
  )
  files.write('/video/Site visit.mp4', readMedia('alpine-lake.mp4'))
  readPhotos()
    .slice(0, 6)
    .forEach(({ content, thumbnail }, index) => {
      files.write(`/photo/Site survey/View ${index + 1}.jpg`, content, { thumbnail })
    })
}
