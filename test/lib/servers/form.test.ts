import * as v from 'valibot'

import { serverFormSchema } from '@/lib/servers/form'
import {
  fieldsFromAddress,
  initialValues,
  portForScheme,
  type ServerFormValues,
} from '@/lib/servers/formValues'

type Change = Partial<ServerFormValues>

const FILLED = {
  ...initialValues(null),
  name: 'Home',
  host: 'nas.example.org',
  username: 'owner',
  password: 'secret',
}

const submit = (change: Change) => v.parse(serverFormSchema(false), { ...FILLED, ...change })
const further = (...texts: string[]) => texts.map((text) => ({ text }))

function refusedFields(change: Change, hasStoredPassword = false) {
  const result = v.safeParse(serverFormSchema(hasStoredPassword), { ...FILLED, ...change })
  return result.issues?.map((issue) => v.getDotPath(issue)) ?? []
}

describe('the server form', () => {
  test.each<[string, Change]>([
    ['a name of 40 characters', { name: '🏠'.repeat(40) }],
    ['port 1', { port: '1' }],
    ['port 65535', { port: ' 65535 ' }],
    ['a username of 256 bytes', { username: 'é'.repeat(128) }],
    ['a password of 256 bytes', { password: 'é'.repeat(128) }],
    ['4 further addresses', { furtherAddresses: further('a', 'b', 'c', 'd') }],
    ['a relay ID beside a half-typed address', { connType: 'relay', relayId: 'nas', host: '@' }],
  ])('accepts %s', (_, change) => {
    expect(refusedFields(change)).toEqual([])
  })

  test.each<[string, Change, string]>([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'name'],
    ['port 0', { port: '0' }, 'port'],
    ['port 65536', { port: '65536' }, 'port'],
    ['port 5e3', { port: '5e3' }, 'port'],
    ['a username of 257 bytes', { username: `${'é'.repeat(128)}a` }, 'username'],
    ['a password of 257 bytes', { password: `${'é'.repeat(128)}a` }, 'password'],
    ['an empty relay ID', { connType: 'relay' }, 'relayId'],
    ['5 further addresses', { furtherAddresses: further(...'abcde') }, 'furtherAddresses'],
    [
      'a further HTTP address',
      { furtherAddresses: further('http://a') },
      'furtherAddresses.0.text',
    ],
    ['further addresses without HTTPS', { https: false, furtherAddresses: further('a') }, 'https'],
  ])('refuses %s', (_, change, field) => {
    expect(refusedFields(change)).toEqual([field])
  })

  test('names every missing field at once', () => {
    expect(refusedFields(initialValues(null))).toEqual(['host', 'name', 'username', 'password'])
  })

  test('lets the password stay empty when one is stored', () => {
    expect(refusedFields({ password: '' }, true)).toEqual([])
  })

  test('trims the name and username', () => {
    const { settings } = submit({ name: ' Home ', username: 'owner ' })
    expect(settings).toMatchObject({ name: 'Home', username: 'owner' })
  })

  test('never trims the password', () => {
    expect(submit({ password: ' secret ' }).password).toBe(' secret ')
  })

  test('takes the scheme and port from a pasted URL', () => {
    const { settings } = submit({ host: 'http://NAS.local:5000/' })
    expect(settings).toMatchObject({ host: 'nas.local', port: 5000, https: false })
  })

  test('makes a relay server, always on HTTPS, of a relay link in the address field', () => {
    const { settings } = submit({ host: 'http://quickconnect.to/my-nas', https: false })
    expect(settings).toMatchObject({
      connType: 'relay',
      relayId: 'my-nas',
      host: null,
      https: true,
    })
  })

  test('drops blank and repeated further addresses', () => {
    const furtherAddresses = further('', 'nas.example.org', 'nas.local', 'NAS.local:5001')
    const { settings } = submit({ furtherAddresses })
    expect(settings.furtherAddresses).toEqual([{ host: 'nas.local', port: 5001 }])
  })

  test('gives the same settings back when an edit changes nothing', () => {
    const { settings } = submit({ host: '[fd00::5]:443', furtherAddresses: further('fd00::6') })
    expect(submit({ ...initialValues(settings), password: 'secret' }).settings).toEqual(settings)
  })

  test.each([
    ['NAS.local:5000', { host: 'nas.local', port: '5000' }],
    ['https://nas.example.org/', { host: 'nas.example.org', port: '443', https: true }],
    ['quickconnect.to/my-nas', { connType: 'relay', relayId: 'my-nas', host: '' }],
    ['my nas', {}],
  ])('spreads %j over its fields', (text, fields) => {
    expect(fieldsFromAddress(text)).toEqual(fields)
  })

  test.each([
    ['5001', false, '5000'],
    ['5000', true, '5001'],
    ['8443', false, '8443'],
  ])('with port %s and HTTPS switched to %s, shows port %s', (port, https, shown) => {
    expect(portForScheme(port, https)).toBe(shown)
  })
})
