import fc from 'fast-check'

import { serverOrigin } from '@/lib/api/route/serverOrigin'
import { readAddress, readRelayId } from '@/lib/servers/address'

const LONGEST_HOST = ['a'.repeat(63), 'b'.repeat(63), 'c'.repeat(63), 'd'.repeat(61)].join('.')

describe('the address field', () => {
  test.each([
    ['nas.example.org', 'nas.example.org', null, null],
    ['  NAS.local:5000 \r\n', 'nas.local', 5000, null],
    ['nas.example.org.', 'nas.example.org', null, null],
    ['https://nas.example.org/', 'nas.example.org', 443, true],
    ['HTTP://nas.example.org', 'nas.example.org', 80, false],
    ['https://nas.example.org:5001/#/signin', 'nas.example.org', 5001, true],
    ['http://192.168.0.5:5000/webman/index.cgi?launchApp=x', '192.168.0.5', 5000, false],
    ['Home - Synology DiskStation\nhttps://nas.example.org:5001/', 'nas.example.org', 5001, true],
    ['<https://nas.example.org>', 'nas.example.org', 443, true],
    ['\u202anas.local\u202c', 'nas.local', null, null],
    ['192.168.0.5：5001', '192.168.0.5', 5001, null],
    ['FD00::5', 'fd00::5', null, null],
    ['[fd00::5]', 'fd00::5', null, null],
    ['https://[fd00::5]:5001/', 'fd00::5', 5001, true],
    ['nas:65535', 'nas', 65535, null],
    [LONGEST_HOST, LONGEST_HOST, null, null],
  ])('reads %j', (text, host, port, https) => {
    expect(readAddress(text)).toEqual({ kind: 'address', host, port, https })
  })

  test.each([
    ['', /Enter a host/],
    ['nas.example@other.example', /no @/],
    ['https://owner:secret@nas.example', /no @/],
    ['nas.example\\other.example', /not a host/],
    ['https//nas.example:5001', /Write the start/],
    ['https:/nas.example', /Write the start/],
    ['my nas', /without spaces/],
    ['https://one.example https://two.example', /one address/],
    ['smb://nas.local', /https:\/\//],
    ['nas:0', /1 to 65535/],
    ['nas:65536', /1 to 65535/],
    ['192.168.0', /not a host/],
    ['192.168.0.256', /not a host/],
    ['192.168.000.010', /not a host/],
    ['fe80::1%en0', /zone/],
    ['büro.example', /xn--/],
    [`${LONGEST_HOST}d`, /at most 253/],
  ])('refuses %j and says why', (text, problem) => {
    expect(readAddress(text)).toEqual({ kind: 'invalid', problem: expect.stringMatching(problem) })
  })

  test('never accepts a name that a URL parser would take for another host', () => {
    const piece = fc.constantFrom(...'ab01.:/@\\#?[]-_% ', 'https://', '0x')
    const text = fc.string({ unit: piece, maxLength: 8 })
    const property = fc.property(text, (typed) => {
      const address = readAddress(typed)
      if (address.kind !== 'address' || address.host.includes(':')) return true
      const origin = serverOrigin({ host: address.host, port: 5001, https: true })
      return new URL(origin).hostname === address.host
    })
    fc.assert(property, { seed: 1, numRuns: 2_000 })
  })
})

describe('a relay ID', () => {
  const LINKS = [
    'quickconnect.to/My-NAS',
    'http://QuickConnect.to/my-nas/',
    'https://www.quickconnect.to/my-nas?x=1',
    'https://quickconnect.cn/my-nas',
    'my-nas.quickconnect.to',
    'https://my-nas.de3.quickconnect.to/#/signin',
    'https://my-nas.cn5.quickconnect.cn/sharing/abc',
    'https://my-nas.direct.quickconnect.to:5001/',
    'https://192-168-0-5.my-nas.direct.quickconnect.to:5001/',
    'Open my NAS: quickconnect.to/my-nas.',
  ]

  test.each([' My-NAS\n', ...LINKS])('is read from %j', (text) => {
    expect(readRelayId(text)).toEqual({ kind: 'relay', relayId: 'my-nas' })
  })

  test.each(LINKS)('is noticed when %j is typed as an address', (text) => {
    expect(readAddress(text)).toEqual({ kind: 'relay', relayId: 'my-nas' })
  })

  test('may have 63 characters', () => {
    expect(readRelayId('a'.repeat(63)).kind).toBe('relay')
  })

  test.each([
    '',
    'a'.repeat(64),
    '1nas',
    'my nas',
    'nas.example.org',
    'quickconnect.to.example/nas',
  ])('is not read from %j', (text) => {
    expect(readRelayId(text).kind).toBe('invalid')
  })
})
