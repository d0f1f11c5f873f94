import * as v from 'valibot'

import { readReply } from '@/lib/api/dsm/core/reply'
import { rowsOf } from '@/lib/api/dsm/core/rows'

const FILES = 'SYNO.FileStation.List'

const read = (api, body, schema = v.unknown()) => readReply(api, { status: 200, body }, schema)
const failure = (error) => JSON.stringify({ success: false, error })

test.each([
  ['SYNO.API.Auth', 407, 'Auto Block'],
  [FILES, 407, 'does not have permission'],
  ['SYNO.API.Auth', 403, 'one-time code'],
  ['SYNO.DownloadStation2.Task', 403, 'destination folder does not exist'],
])('%s words error %i as "%s"', (api, code, words) => {
  expect(() => read(api, failure({ code }))).toThrow(words)
})

test('an unknown code is shown by its number', () => {
  expect(() => read(FILES, failure({ code: 4242 }))).toThrow('error 4242')
})

test('a wrapped code gives way to its cause', () => {
  const body = failure({ code: 1200, errors: [{ code: 414, path: '/docs/a' }] })

  expect(() => read(FILES, body)).toThrow('Already exists')
})

test('an `errors` that is no list is ignored', () => {
  const body = failure({ code: 403, errors: { types: [{ type: 'otp' }] } })

  expect(() => read('SYNO.API.Auth', body)).toThrow('one-time code')
})

test.each(['<html></html>', '{"success":true,"da', '', '{"ok":true}'])(
  '%j is no DSM reply',
  (body) => {
    expect(() => read(FILES, body)).toThrow('did not come from DSM')
  },
)

test('data of the wrong shape is an error of its own, which names the field', () => {
  const schema = v.object({ total: v.number() })

  expect(() => read(FILES, '{"success":true,"data":{}}', schema)).toThrow(
    expect.objectContaining({ kind: 'unreadableReply', diagnosis: 'field total' }),
  )
})

test('an odd row is counted, and the others are read', () => {
  const body = JSON.stringify({ success: true, data: [{ size: 1 }, { size: null }, { size: 3 }] })

  expect(read(FILES, body, rowsOf(v.object({ size: v.number() })))).toEqual({
    rows: [{ size: 1 }, { size: 3 }],
    withGaps: [{ size: 1 }, null, { size: 3 }],
    unreadableCount: 1,
    oddField: 'size',
  })
})

test('an unknown answer to a login counts as a refusal', () => {
  expect(() => read('SYNO.API.Auth', failure({ code: 499 }))).toThrow(
    expect.objectContaining({ kind: 'loginRefused' }),
  )
})
