import { assertFitsInStorage } from '@/lib/transfers/limits'
import { storedBytesOf } from '@/lib/transfers/storedTransfer'
import { newTransfer } from '@/lib/transfers/transfer'

const FOUR_MIB = 4 * 1024 * 1024

function rowTaking(bytes: number) {
  const row = newTransfer({
    id: '1',
    serverId: 'home',
    direction: 'up',
    remotePath: '',
    bytesTotal: 1,
  })
  return { ...row, remotePath: 'a'.repeat(bytes - storedBytesOf(row)) }
}

test('a list of transfers may take 4 MiB', () => {
  expect(() => assertFitsInStorage([rowTaking(FOUR_MIB)])).not.toThrow()
})

test('a list of transfers one byte over 4 MiB is refused', () => {
  expect(() => assertFitsInStorage([rowTaking(FOUR_MIB + 1)])).toThrow('4 MiB')
})
