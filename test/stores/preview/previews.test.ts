import { MAX_PHOTO_BYTES, MAX_TEXT_BYTES } from '@/lib/preview/previewLimits'

import { startWithFile } from './startWithFile'
import { virtualContent } from '../../../dev/fakeNas'
import { eventually } from '../../support/eventually'
import { PROFILES } from '../../support/nas'
import { startCore } from '../../support/startCore'

describe.each(PROFILES)('a text preview on DSM %s', (profile) => {
  test.each([
    ['error.json', '{"error":{"code":119},"success":false}'],
    ['page.html', '<!DOCTYPE html><html>Bad gateway</html>'],
    ['é 中 [1] #%.txt', 'Grüße, 世界 😀'],
    ['empty.txt', ''],
  ])('gives the text of %s', async (name, text) => {
    const { readText } = await startWithFile(name, text, profile)

    expect(await readText()).toMatchObject({ text })
  })

  test('gives the file and not the refusal after the session has expired', async () => {
    const { nas, readText } = await startWithFile('a.json', '[1]', profile)
    nas.expireSessions()

    expect(await readText()).toMatchObject({ text: '[1]' })
  })
})

describe('a text preview', () => {
  test('takes exactly 1 MiB', async () => {
    const { readText } = await startWithFile('a.txt', 'x'.repeat(MAX_TEXT_BYTES))

    expect((await readText()).text).toHaveLength(MAX_TEXT_BYTES)
  })

  test('refuses a file that has outgrown the limit, without fetching it', async () => {
    const { nas, readText, downloadCalls } = await startWithFile('a.log', 'Started')
    nas.files.write('/docs/a.log', 'x'.repeat(MAX_TEXT_BYTES + 1))

    await expect(readText()).rejects.toThrow('over the preview limit of 1 MiB')
    expect(downloadCalls()).toEqual([])
  })

  test('gives the newest text although the listing and the cache are old', async () => {
    const { nas, readText } = await startWithFile('a.log', 'Started')
    await readText()
    nas.files.write('/docs/a.log', 'Started. Stopped')

    expect(await readText()).toMatchObject({ text: 'Started. Stopped' })
  })

  test('gives a growing log as it stood, and says that it was changing', async () => {
    const { nas, entry, readText } = await startWithFile('a.log', 'line\n')
    nas.decideFaultsWith(() => {
      nas.files.write(entry.path, `${nas.files.readText(entry.path)}line\n`)
      return undefined
    })

    expect(await readText()).toMatchObject({
      text: expect.stringMatching(/^(line\n)+$/),
      wasChanging: true,
    })
  })

  test('comes from the cache while the phone is offline', async () => {
    const { phone, readText } = await startWithFile('a.txt', 'Seen before')
    await readText()
    phone.setOnline(false)

    expect(await readText()).toMatchObject({ text: 'Seen before' })
  })

  test('reads UTF-16 by its byte-order mark', async () => {
    const { readText } = await startWithFile('a.txt', Buffer.from('\ufeffGrüße', 'utf16le'))

    expect(await readText()).toMatchObject({ text: 'Grüße' })
  })
})

describe("a folder's encoding", () => {
  test('applies to no other folder', async () => {
    const { core, serverId } = await startWithFile('a.txt', '')

    core.encodings.choose({ sourceId: serverId, path: '/docs' }, 'gbk')

    expect(core.encodings.of({ sourceId: serverId, path: '/docs/other' })).toBe('utf-8')
  })

  test('is remembered after a restart', async () => {
    const { phone, core, serverId } = await startWithFile('a.txt', '')
    core.encodings.choose({ sourceId: serverId, path: '/docs' }, 'gbk')
    await eventually(async () =>
      expect(await phone.storage.getItem('folderEncodings')).toBeTruthy(),
    )
    core.lifecycle.stop()

    const restarted = await startCore(phone)

    expect(restarted.encodings.of({ sourceId: serverId, path: '/docs' })).toBe('gbk')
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
})
