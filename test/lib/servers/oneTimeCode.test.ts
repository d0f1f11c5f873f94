import { readOneTimeCode } from '@/lib/servers/account'

test.each(['012345', '012 345', ' 012-345\r\n', '０１２３４５'])(
  '%j is the code 012345',
  (typed) => {
    expect(readOneTimeCode(typed)).toBe('012345')
  },
)

test.each(['', '12345', '1234567', '12345a'])('%j is refused', (typed) => {
  expect(() => readOneTimeCode(typed)).toThrow('6 digits')
})
