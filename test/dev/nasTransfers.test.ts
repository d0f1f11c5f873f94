import { encode, startSignedIn } from './rawClient'
import { virtualContent } from '../../dev/fakeNas'

describe('uploading', () => {
  const textPart = (name, value, header = '') => `name="${name}"\r\n${header}\r\n${value}`
  const filePart = (filename) => `name="file"; filename="${filename}"\r\n\r\nhello`
  const FOLDER = [textPart('path', '/docs'), textPart('create_parents', 'false')]

  async function upload({ send, cookie }, parts, headers = {}) {
    const routing = { api: 'SYNO.FileStation.Upload', version: 2, method: 'upload' }
    const pieces = parts.map((part) => `--edge\r\nContent-Disposition: form-data; ${part}\r\n`)
    const response = await send(`/webapi/entry.cgi?${encode(routing)}`, {
      method: 'POST',
      headers: { ...cookie, 'Content-Type': 'multipart/form-data; boundary=edge', ...headers },
      body: `${pieces.join('')}--edge--\r\n`,
    })
    return JSON.parse(response.body)
  }

  test.each(['a%20b.txt', '相册.txt'])('the name %s is stored as it was sent', async (name) => {
    const client = await startSignedIn()
    await upload(client, [...FOLDER, filePart(name)])
    expect(client.nas.files.readText(`/docs/${name}`)).toBe('hello')
  })

  test('a chunked body gives 1800', async () => {
    const chunked = { 'Transfer-Encoding': 'chunked' }
    const reply = await upload(await startSignedIn(), [...FOLDER, filePart('a')], chunked)
    expect(reply.error.code).toBe(1800)
  })

  test('a session id in a part is ignored', async () => {
    const client = await startSignedIn()
    const parts = [textPart('_sid', `"${client.sid}"`), ...FOLDER, filePart('a')]
    expect((await upload({ ...client, cookie: {} }, parts)).error.code).toBe(119)
  })

  test.each([
    ['6.2', 1805],
    ['7.2', 414],
  ])('a taken name on %s gives %i', async (profile, code) => {
    const client = await startSignedIn({ profile })
    client.nas.files.write('/docs/a')
    expect((await upload(client, [...FOLDER, filePart('a')])).error.code).toBe(code)
  })

  test.each([
    ['a part after the file', [filePart('a'), textPart('size', '5')]],
    ['an mtime in seconds', [textPart('mtime', '1700000000'), filePart('a')]],
    [
      'a type or an encoding on a text part',
      [textPart('size', '5', 'Content-Type: text/plain\r\n'), filePart('a')],
    ],
  ])('%s is flagged', async (problem, parts) => {
    const client = await startSignedIn()
    await upload(client, [...FOLDER, ...parts])
    expect(client.nas.takeViolations()).toEqual([`An upload has ${problem}`])
  })
})

describe('downloading', () => {
  function download({ send, cookie }, path, headers = {}) {
    const routing = { api: 'SYNO.FileStation.Download', version: 2, method: 'download' }
    const query = encode({ ...routing, path: [path], mode: 'download' })
    return send(`/webapi/entry.cgi?${query}`, { headers: { ...cookie, ...headers } })
  }

  test.each([
    ['bytes=1-', { status: 206, body: 'ello', headers: { 'content-range': 'bytes 1-4/5' } }],
    ['bytes=5-', { status: 416 }],
  ])('the range %s is obeyed', async (range, response) => {
    const client = await startSignedIn()
    client.nas.files.write('/docs/a.txt', 'hello')
    expect(await download(client, '/docs/a.txt', { Range: range })).toMatchObject(response)
  })

  test('a range can lie beyond 4 GiB', async () => {
    const client = await startSignedIn()
    client.nas.files.write('/docs/disk.img', virtualContent(5e9))
    const response = await download(client, '/docs/disk.img', { Range: 'bytes=4999999990-' })
    expect(response.headers['content-range']).toBe('bytes 4999999990-4999999999/5000000000')
  })

  test('a dead session gives HTTP 200 with an error in place of the file', async () => {
    const client = await startSignedIn()
    client.nas.expireSessions()
    const body = '{"error":{"code":119},"success":false}'
    expect(await download(client, '/docs/a.txt')).toMatchObject({ status: 200, body })
  })

  test.each([
    ['6.2', 404],
    ['7.2', 502],
  ])('a missing file on %s gives HTTP %i', async (profile, status) => {
    expect((await download(await startSignedIn({ profile }), '/docs/a.txt')).status).toBe(status)
  })

  test('a stream takes its path from dlink and its type from the extension', async () => {
    const { nas, send, sid } = await startSignedIn()
    nas.files.write('/video/é.mp4', 'film')
    const dlink = `"${Buffer.from('/video/é.mp4').toString('hex')}"`
    const response = await send(
      `/fbdownload/a?${encode({ dlink, _sid: `"${sid}"`, mode: 'open' })}`,
    )
    expect(response).toMatchObject({ body: 'film', headers: { 'content-type': 'video/mp4' } })
  })
})
