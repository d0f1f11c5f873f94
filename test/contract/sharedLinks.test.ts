import { connectOwner } from '../support/connectOwner'
import { PROFILES } from '../support/nas'

const FILE = '/docs/a,b.txt'
const CREATE = { api: 'FileStation.Sharing', method: 'create' }

describe.each(PROFILES)('shared links on DSM %s', (profile) => {
  async function withFile() {
    const { nas, client } = await connectOwner({ profile })
    nas.files.write(FILE, 'A')
    return { nas, client }
  }

  test('a plain link has no password and no expiry', async () => {
    const { client } = await withFile()

    const link = await client.createSharedLink(FILE)

    expect(link).toMatchObject({ path: FILE, hasPassword: false, expiry: null, status: 'valid' })
  })

  test('the expiry comes back as the NAS stored it', async () => {
    const { client } = await withFile()

    const link = await client.createSharedLink(FILE, { expiresOn: '2099-01-31' })

    expect(link.expiry).toBe('2099-01-31 23:59:59')
  })

  test.each(['1234567890123456', ' a+b&"c '])(
    'the password %j arrives as typed',
    async (password) => {
      const { nas, client } = await withFile()

      const { id } = await client.createSharedLink(FILE, { password })

      expect(nas.finding.sharing.links.get(id).password).toBe(password)
    },
  )

  test('a link whose expiry the NAS dropped is revoked, and the user is told', async () => {
    const { nas, client } = await withFile()
    nas.switches.dropsLinkExpiry = true

    const creating = client.createSharedLink(FILE, { expiresOn: '2099-01-31' })

    await expect(creating).rejects.toThrow('ignored the expiry date')
    expect(nas.finding.sharing.links.size).toBe(0)
  })

  test('such a link that cannot be revoked is pointed out', async () => {
    const { nas, client } = await withFile()
    nas.switches.dropsLinkExpiry = true
    nas.inject({ api: 'FileStation.Sharing', method: 'delete' }, { kind: 'dropBefore' })

    const creating = client.createSharedLink(FILE, { expiresOn: '2099-01-31' })

    await expect(creating).rejects.toThrow('with no expiry date')
  })

  test('an older link that the NAS hands back is never revoked', async () => {
    const { nas, client } = await withFile()
    const { id } = nas.finding.sharing.add({ path: FILE })
    nas.inject(CREATE, { kind: 'data', data: { links: [{ id }] } })

    await expect(client.createSharedLink(FILE, { password: 'x' })).rejects.toThrow('no password')

    expect(nas.finding.sharing.links.has(id)).toBe(true)
  })

  test('a password of 17 characters is refused', async () => {
    const { client } = await withFile()

    const creating = client.createSharedLink(FILE, { password: 'x'.repeat(17) })

    await expect(creating).rejects.toThrow('at most 16 characters')
  })

  test('a failure inside a successful answer is reported', async () => {
    const { nas, client } = await withFile()
    nas.inject(CREATE, { kind: 'data', data: { links: [{ error: 2001, path: FILE }] } })

    await expect(client.createSharedLink(FILE)).rejects.toThrow('too many shared links')
  })

  test('a link whose answer was lost is not made twice', async () => {
    const { nas, client } = await withFile()
    nas.inject(CREATE, { kind: 'dropAfter' })

    const link = await client.createSharedLink(FILE)

    expect((await client.listSharedLinks()).links).toEqual([link])
  })

  test('an older link to the same file does not pass for a lost one', async () => {
    const { nas, client } = await withFile()
    nas.finding.sharing.add({ path: FILE })
    nas.inject(CREATE, { kind: 'dropBefore' })

    await expect(client.createSharedLink(FILE)).rejects.toMatchObject({ kind: 'answerLost' })
  })

  test('revoking one link leaves the other', async () => {
    const { client } = await withFile()
    const revoked = await client.createSharedLink(FILE)
    const kept = await client.createSharedLink(FILE)

    await client.revokeSharedLink(revoked.id)

    expect((await client.listSharedLinks()).links).toEqual([kept])
  })

  test('revoking a link that is already gone succeeds', async () => {
    const { client } = await withFile()

    await expect(client.revokeSharedLink('gone')).resolves.toBeUndefined()
  })

  test('a link that the NAS failed to delete does not count as revoked', async () => {
    const { nas, client } = await withFile()
    const { id } = await client.createSharedLink(FILE)
    nas.inject({ api: 'FileStation.Sharing', method: 'delete' }, { kind: 'error', code: 401 })

    await expect(client.revokeSharedLink(id)).rejects.toMatchObject({ code: 401 })
  })
})
