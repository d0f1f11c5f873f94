import { randomBytes } from 'node:crypto'

import type { Scratch } from './scratch'
import { toContent } from '../../../dev/nas/files/content'
import { readZip } from '../../../dev/nas/files/zip'
import { DEAD_SESSION_REPLY } from '../../support/transferFaults'

export function transferTests(scratch: Scratch) {
  function upload(name: string, content: string | Buffer, mtime?: number) {
    scratch.files.write(`cache/up/${name}`, content)
    return scratch.client.upload(`cache/up/${name}`, scratch.folder, { mtime })
  }

  async function download(path: string) {
    await scratch.client.download(path, 'cache/down')
    return scratch.files.read('cache/down')
  }

  test.each([
    ['empty.bin', Buffer.alloc(0)],
    ['é 中 [1] #%.mkv', randomBytes(700_000)],
    ['a,b + c&d.txt', Buffer.from('\r\n--\r\n')],
    ['error.json', Buffer.from(DEAD_SESSION_REPLY)],
    ['page.html', Buffer.from('<!DOCTYPE html><html><body>502</body></html>')],
  ])('%s goes up and comes back byte for byte', async (name, content) => {
    await upload(name, content)

    expect(content.equals(await download(`${scratch.folder}/${name}`))).toBe(true)
  })

  test('an uploaded file keeps its modified time', async () => {
    const mtime = Date.UTC(2020, 5, 1, 12)
    await upload('a.txt', 'text', mtime)

    expect(await scratch.client.list(scratch.folder)).toMatchObject([{ mtime }])
  })

  test('an upload to a taken name is refused', async () => {
    await upload('a.txt', 'old')

    await expect(upload('a.txt', 'new')).rejects.toMatchObject({ kind: 'alreadyExists' })
  })

  test('a folder comes as a zip', async () => {
    await upload('a.txt', 'text')

    const members = await readZip(toContent(await download(scratch.folder)))

    expect(members).toContainEqual(
      expect.objectContaining({ path: expect.stringMatching(/a\.txt$/) }),
    )
  })

  test('a download of a missing file is reported as not found', async () => {
    await expect(download(`${scratch.folder}/missing`)).rejects.toMatchObject({ kind: 'notFound' })
  })
}
