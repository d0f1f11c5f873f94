import { describeStatus, fractionDone } from '@/lib/transfers/describeTransfer'
import { hasSlotFor } from '@/lib/transfers/scheduling'
import { createSpeedMeter } from '@/lib/transfers/speedMeter'
import { newTransfer } from '@/lib/transfers/transfer'
import { newTree } from '@/lib/transfers/trees/tree'
import { uploadName } from '@/lib/transfers/uploadName'
import type { Transfer } from '@/types/transfers'

const MIB = 1024 * 1024

const transfer = (fields: Partial<Transfer>) =>
  newTransfer({
    id: '1',
    serverId: '1',
    direction: 'up',
    remotePath: '/docs/a',
    bytesTotal: 0,
    ...fields,
  })

describe('a slot', () => {
  const small = transfer({ bytesTotal: 16 * MIB })
  const large = transfer({ bytesTotal: 16 * MIB + 1 })
  const download = transfer({ direction: 'down' })
  const folder = transfer({ direction: 'down', isFolder: true })

  test.each([
    ['is free for a fourth transfer', small, [small, large, large], false, true],
    ['is not free for a fifth upload', small, Array(4).fill(small), false, false],
    ['is free for a fifth download', download, Array(4).fill(download), false, true],
    ['is not free for a sixth', download, Array(5).fill(download), false, false],
    ['is free for an upload beside four downloads', small, Array(4).fill(download), false, true],
    ['is free on another server', transfer({ serverId: '2' }), Array(4).fill(small), false, true],
    ['is free for a second large one', large, [large], false, true],
    ['is not free for a third large one', large, [large, folder], false, false],
    ['is not free for a second large upload that needs a copy', large, [large], true, false],
    ['is free for a large download beside such an upload', folder, [large], true, true],
  ])('%s', (_case, next, running, copiesUploads, isFree) => {
    expect(hasSlotFor(next, running, { copiesUploads })).toBe(isFree)
  })
})

test.each([
  ['é 中 [1] #%.mkv', 'é 中 [1] #%.mkv'],
  ['say "hi"\\\r\n.txt', 'say _hi____.txt'],
  ['../up.txt', '.._up.txt'],
  ['..', 'Untitled'],
  ['😀\ud83d.txt', '😀_.txt'],
  [`${'中'.repeat(90)}.txt`, `${'中'.repeat(83)}.txt`],
])('a picked file called %j is uploaded as %j', (picked, sent) => {
  expect(uploadName(picked)).toBe(sent)
})

test.each<[Partial<Transfer>, string]>([
  [{ bytesTotal: MIB }, 'Waiting · 1 MiB'],
  [{ state: 'running', bytesTotal: MIB }, 'Preparing · 1 MiB'],
  [
    { state: 'running', bytesTotal: 5120 * MIB, bytesDone: 4520 * MIB, bytesPerSecond: 5 * MIB },
    '4.4 GiB of 5 GiB · 5 MiB/s · 2 minutes left',
  ],
  [{ state: 'running', isFolder: true, bytesDone: MIB, bytesPerSecond: MIB }, '1 MiB · 1 MiB/s'],
  [{ state: 'done' }, 'Uploaded · 0 B'],
])('the status of %j reads “%s”', (fields, status) => {
  expect(describeStatus(transfer(fields))).toBe(status)
})

describe('the speed', () => {
  function speedAfter(...bytesEachSecond: number[]) {
    let time = 0
    return bytesEachSecond.map(createSpeedMeter(() => (time += 1000))).at(-1)
  }

  test('leaves out what a resumed download already had', () => {
    expect(speedAfter(9000, 9100)).toBe(100)
  })

  test('starts afresh with a transfer that does', () => {
    expect(speedAfter(9000, 9100, 0, 50)).toBe(50)
  })
})

test('a folder that waits after a restart shows how far it had come', () => {
  const tree = { ...newTree(null), cursor: { path: '/docs/a/b', bytesBefore: 30 } }
  expect(fractionDone(transfer({ direction: 'down', bytesTotal: 40, tree }))).toBe(0.75)
})
