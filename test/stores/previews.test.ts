import { MAX_PHOTO_BYTES, MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'

import { virtualContent } from '../../dev/fakeNas'
import { PROFILES, startNas } from '../support/nas'
import { startCoreWith } from '../support/startCore'

async function startWithFile(name: string, content, profile?) {
  const nas = await startNas({ profile })
  nas.files.write(`/docs/${name}`, content)
  const { phone, core, serverId, client } = await startCoreWith(nas)
  const [entry] = await client.list('/docs')
  return {
    nas,
    phone,
    client,
    readText: () => core.previews.readText(serverId, entry),
    loadPhoto: (photo = entry) => core.previews.loadPhoto(serverId, photo),
    copies: () => phone.services.localFiles.namesIn(SCRATCH_FOLDER),
  }
}

describe.each(PROFILES)('a text preview on DSM %s', (profile) => {
  test.each([
    ['error.json', '{"error":{"code":119},"success":false}'],
    ['page.html', '<!DOCTYPE html><html>Bad gateway</html>'],
    ['é 中 [1] #%.txt', 'Grüße, 世界 😀'],
    ['empty.txt', ''],
  ])('gives the text of %s', async (name, text) => {
    const { readText } = await startWithFile(name, text, profile)

    expect(await readText()).toBe(text)
  })

  test('gives the file and not the refusal after the session has expired', async () => {
    const { nas, readText } = await startWithFile('a.json', '[1]', profile)
    nas.expireSessions()

    expect(await readText()).toBe('[1]')
  })
})

describe('a text preview', () => {
  test('takes exactly 1 MiB', async () => {
    const { readText } = await startWithFile('a.txt', 'x'.repeat(MAX_TEXT_BYTES))

    expect(await readText()).toHaveLength(MAX_TEXT_BYTES)
  })

  test('refuses one byte more without fetching it', async () => {
    const { nas, readText } = await startWithFile('a.txt', 'x'.repeat(MAX_TEXT_BYTES + 1))

    await expect(readText()).rejects.toThrow('over the preview limit of 1 MiB')
    expect(nas.callsTo('FileStation.Download', 'download')).toEqual([])
  })

  test('refuses a file that has outgrown the limit since it was listed', async () => {
    const { nas, readText } = await startWithFile('a.log', 'Started')
    nas.files.write('/docs/a.log', 'x'.repeat(MAX_TEXT_BYTES + 1))

    await expect(readText()).rejects.toThrow('over the preview limit of 1 MiB')
  })

  test('leaves no copy on the phone', async () => {
    const { readText, copies } = await startWithFile('a.txt', 'Private')

    await readText()

    expect(copies()).toEqual([])
  })
})

describe('a photo preview', () => {
  test('takes exactly 64 MiB', async () => {
    const { phone, loadPhoto } = await startWithFile('a.tif', virtualContent(MAX_PHOTO_BYTES))

    expect(phone.services.localFiles.sizeOf(await loadPhoto())).toBe(MAX_PHOTO_BYTES)
  })

  test('refuses one byte more', async () => {
    const { loadPhoto } = await startWithFile('a.tif', virtualContent(MAX_PHOTO_BYTES + 1))

    await expect(loadPhoto()).rejects.toThrow('over the preview limit of 64 MiB')
  })

  test('has no session id in its address', async () => {
    const { nas, loadPhoto } = await startWithFile('a.jpg', 'pixels')
    const [sessionId] = nas.sessions.keys()

    expect(await loadPhoto()).not.toContain(sessionId)
  })

  test('comes from the same copy when the user swipes back to it', async () => {
    const { loadPhoto } = await startWithFile('a.jpg', 'pixels')

    expect(await loadPhoto()).toBe(await loadPhoto())
  })

  test('keeps only the last eight photos on the phone', async () => {
    const { nas, client, loadPhoto, copies } = await startWithFile('a.jpg', 'pixels')
    nas.files.fill('/photo', 9, (index) => `${index}.jpg`)

    for (const photo of await client.list('/photo')) await loadPhoto(photo)

    expect(copies()).toHaveLength(8)
  })

  test('leaves nothing of a photo that was cut off', async () => {
    const { nas, loadPhoto, copies } = await startWithFile('a.jpg', virtualContent(100_000))
    const isWholeFile = (request) => !request.headers.range || request.headers.range.endsWith('-')
    nas.inject({ api: 'FileStation.Download', when: isWholeFile }, { kind: 'cutBody' }, Infinity)

    await expect(loadPhoto()).rejects.toMatchObject({ kind: 'unreachable' })

    expect(copies()).toEqual([])
  })
})
