import { MAX_EDITED_BYTES } from '@/lib/preview/previewLimits'
import { FileChangedError } from '@/stores/preview/saveDraft'

import { startWithFile } from './startWithFile'
import { startCore } from '../../support/startCore'

/** Opens the file in the editor, and types over its text. */
async function startEditing(content: string, text: string, name = '.env') {
  const app = await startWithFile(name, content)
  const { nas, core, serverId, entry } = app
  const file = { serverId, path: entry.path }
  const draft = { ...(await app.readText()).editing.draft, text }
  core.drafts.write(file, draft)
  return {
    ...app,
    file,
    draft,
    save: (mode?) => core.saveDraft(file, draft, mode ?? 'replace'),
    onNas: (path = entry.path) => nas.files.readText(path),
  }
}

describe('a saved file', () => {
  test.each([
    ['LF', 'a\nb\n', 'a\nü\n'],
    ['CRLF', 'a\r\nb\r\n', 'a\r\nü\r\n'],
    ['CR', 'a\rb\r', 'a\rü\r'],
    ['byte-order mark', '\ufeffa\nb\n', '\ufeffa\nü\n'],
  ])('keeps its %s', async (_case, before, after) => {
    const { save, onNas } = await startEditing(before, 'a\nü\n')

    await save()

    expect(onNas()).toBe(after)
  })

  test('gives its own line ending to pasted lines', async () => {
    const { save, onNas } = await startEditing('a\n', 'a\nb\r\n')

    await save()

    expect(onNas()).toBe('a\nb\n')
  })

  test('can be empty', async () => {
    const { save, onNas } = await startEditing('a', '')

    await save()

    expect(onNas()).toBe('')
  })

  test('keeps the decomposed accents of its name', async () => {
    const { save, onNas } = await startEditing('a', 'b', 'cafe\u0301.txt')

    await save()

    expect(onNas()).toBe('b')
  })

  test('shows its new text at once, even at the same length', async () => {
    const { save, readText } = await startEditing('PORT=1', 'PORT=2')

    await save()

    expect(await readText()).toMatchObject({ text: 'PORT=2' })
  })
})

describe('a save', () => {
  test('stops if the file has changed on the NAS', async () => {
    const { nas, save, onNas } = await startEditing('a', 'mine')
    nas.files.write('/docs/.env', 'theirs')

    await expect(save()).rejects.toThrow(FileChangedError)
    expect(onNas()).toBe('theirs')
  })

  test('stops if the file changes during the upload', async () => {
    const { nas, save, onNas } = await startEditing('a', 'mine')
    const upload = nas.inject({ api: 'FileStation.Upload' }, { kind: 'holdReply' })
    const saving = save()
    await upload.reached

    nas.files.write('/docs/.env', 'theirs')
    upload.release()

    await expect(saving).rejects.toThrow(FileChangedError)
    expect(onNas()).toBe('theirs')
  })

  test('as a copy keeps both texts', async () => {
    const { nas, save, onNas } = await startEditing('a', 'mine', 'a.txt')
    nas.files.write('/docs/a.txt', 'theirs')

    await save('asCopy')

    expect([onNas(), onNas('/docs/a (2).txt')]).toEqual(['theirs', 'mine'])
  })

  test('is refused while a job works on the folder', async () => {
    const { core, serverId, save } = await startEditing('a', 'mine')
    core.pathGuard.claim('copy', { serverId, kind: 'job', reads: ['/docs'], changes: [] })

    await expect(save()).rejects.toMatchObject({ errorCode: 'pathInUse' })
  })
})

describe('a draft', () => {
  test('is gone once it is saved', async () => {
    const { core, file, save } = await startEditing('a', 'mine')

    await save()

    expect(await core.drafts.read(file)).toBeNull()
  })

  test('outlives a save that the NAS refuses', async () => {
    const { nas, core, file, draft, save } = await startEditing('a', 'mine')
    nas.files.setAccess('/docs', 'read')

    await expect(save()).rejects.toMatchObject({ kind: 'noPermission' })

    expect(await core.drafts.read(file)).toEqual(draft)
  })

  test('follows its file through a rename, and can be saved there', async () => {
    const { core, file, onNas } = await startEditing('a', 'b')

    const renamed = { ...file, path: await core.files.rename(file, 'wiki.env') }
    await core.saveDraft(renamed, await core.drafts.read(renamed), 'replace')

    expect(onNas('/docs/wiki.env')).toBe('b')
  })

  test('outlives the app', async () => {
    const { phone, core, file, draft } = await startEditing('a', 'mine')
    core.lifecycle.stop()

    const restarted = await startCore(phone)

    expect(await restarted.drafts.read(file)).toEqual(draft)
  })

  test('is in neither plain storage nor the documents, which backups include', async () => {
    const { nas, phone, save } = await startEditing('a', 'TOKEN=hush')
    nas.files.setAccess('/docs', 'read')

    await expect(save()).rejects.toThrow()

    expect(JSON.stringify(phone.storage.writes)).not.toContain('hush')
    expect(phone.services.localFiles.namesIn('documents')).toEqual([])
  })

  test('goes with its server', async () => {
    const { core, serverId, file } = await startEditing('a', 'mine')

    await core.servers.remove(serverId)

    expect(await core.drafts.read(file)).toBeNull()
  })
})

test.each([
  ['is too long', 'a.txt', 'x'.repeat(MAX_EDITED_BYTES + 1), 'up to 64 KiB'],
  ['mixes line endings', 'a.txt', 'a\r\nb\n', 'mixes line endings'],
  ['is in Windows-1252', 'a.txt', Buffer.from('Grüße', 'latin1'), 'UTF-8'],
  ['is in UTF-16', 'a.txt', Buffer.from('\ufeffa', 'utf16le'), 'UTF-8'],
  ['has a name that an upload would change', 'a "b".txt', 'a', 'Rename it'],
])('a file that %s cannot be edited', async (_case, name, content, reason) => {
  const { readText } = await startWithFile(name, content)

  expect((await readText()).editing).toEqual({ refusal: expect.stringContaining(reason) })
})

test('a file of exactly 64 KiB can be edited', async () => {
  const { readText } = await startWithFile('a.txt', 'x'.repeat(MAX_EDITED_BYTES))

  expect((await readText()).editing.draft.text).toHaveLength(MAX_EDITED_BYTES)
})
