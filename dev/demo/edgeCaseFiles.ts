import type { FileTree } from '../nas/files/fileTree'
import { membersOf, writeZip } from '../nas/files/zip'

const FOLDER = '/docs/Edge cases'

const ODD_NAMES = [
  '2024',
  'true',
  'a,b',
  'a+b c',
  '50%#&?.txt',
  'q"x',
  'b\\s',
  'trailing space ',
  '旅行计划.txt',
  '🎉.txt',
  'café.txt'.normalize('NFC'),
  'café.txt'.normalize('NFD'),
]

/** Files that trip careless clients, for trying the app by hand. */
export async function addEdgeCaseFiles(files: FileTree): Promise<void> {
  ODD_NAMES.forEach((name) => files.write(`${FOLDER}/Odd names/${name}`, name))
  files.write(`${FOLDER}/Empty.txt`)
  files.write(`${FOLDER}/Not an error.json`, '{"success":false,"error":{"code":119}}')
  files.write(`${FOLDER}/Page.html`, '<html><body>A real file</body></html>')
  await addZip(files, 'Odd names.zip')
  await addZip(files, 'Locked (the password is demo).zip', 'demo')
}

async function addZip(files: FileTree, name: string, password?: string): Promise<void> {
  const zip = await writeZip(membersOf(files, [`${FOLDER}/Odd names`]), password)
  if (zip) files.write(`${FOLDER}/${name}`, zip)
}
