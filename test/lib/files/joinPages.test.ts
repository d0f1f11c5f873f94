import { createPageJoiner } from '@/lib/files/joinPages'

import { fileEntries } from '../../support/fileEntries'

const [A, B, C] = fileEntries(3)
const FIRST_PAGE = { entries: [A, B] }

test('a row that a later page repeats shows once', () => {
  const joinPages = createPageJoiner()
  joinPages([FIRST_PAGE])

  expect(joinPages([FIRST_PAGE, { entries: [B, C] }])).toEqual([A, B, C])
})

test('a refresh replaces the rows', () => {
  const joinPages = createPageJoiner()
  joinPages([FIRST_PAGE])

  expect(joinPages([{ entries: [B, C] }])).toEqual([B, C])
})

test('a page that is dropped takes its rows along', () => {
  const joinPages = createPageJoiner()
  joinPages([FIRST_PAGE, { entries: [C] }])

  expect(joinPages([FIRST_PAGE])).toEqual([A, B])
})

test('a further page is joined without reading those before it again', () => {
  const joinPages = createPageJoiner()
  const readEntries = jest.fn(() => [A, B])
  const firstPage = Object.defineProperty({ entries: [] }, 'entries', { get: readEntries })
  joinPages([firstPage])

  joinPages([firstPage, { entries: [C] }])

  expect(readEntries).toHaveBeenCalledTimes(1)
})
