import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { isTransient, NasError } from '@/lib/api/nasError'
import { appError, describeErrorCode, errorCodeOf } from '@/lib/errorCodes'
import { UserFacingError } from '@/lib/errors'

test.each(['unreachable', 'uploadNameTaken', 'file:416', 'task:403', 'legacy:The disk broke.'])(
  'the error for %s is stored as the same code',
  (code) => {
    expect(errorCodeOf(appError(code))).toBe(code)
  },
)

test.each([
  ['SYNO.API.Auth', 'This account needs a one-time code.'],
  ['SYNO.FileStation.List', 'The server does not accept this account for file operations.'],
  ['SYNO.DownloadStation.Task', 'The destination folder does not exist. Choose another.'],
])('a stored error 403 of %s keeps the meaning that it has there', (api, message) => {
  expect(describeErrorCode(errorCodeOf(dsmError(api, 403)))).toBe(message)
})

test('a DSM error that the app does not know is described by its number', () => {
  expect(describeErrorCode('file:9999')).toBe('The server refused, with error 9999.')
})

test('an error without a code of its own is stored as its kind', () => {
  expect(errorCodeOf(new NasError('unreachable', 'nas.example did not answer.'))).toBe(
    'unreachable',
  )
})

test('an error of the phone is stored as its code', () => {
  expect(errorCodeOf(new UserFacingError('No room.', 'phoneFull'))).toBe('phoneFull')
})

test('the text of an unexpected error, which may contain a session id, is not stored', () => {
  expect(errorCodeOf(new Error('GET /webapi?_sid=secret failed'))).toBe('unexpected')
})

test('a code that the app does not know is described in general words', () => {
  expect(describeErrorCode('addedInALaterRelease')).toBe('Something went wrong. Try again.')
})

test('a sentence that version 1 stored is shown unchanged', () => {
  expect(describeErrorCode('legacy:Failed: file:416')).toBe('Failed: file:416')
})

test.each([
  ['unreachable', true],
  ['file:416', false],
])('the stored error %s is transient: %s', (code, expected) => {
  expect(isTransient(appError(code))).toBe(expected)
})
