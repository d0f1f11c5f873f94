import { describeSpace } from '@/lib/space/spaceRows'

import { fileEntry } from '../../support/fileEntries'

test.each([
  [{ state: 'counting' }, 'No size yet'],
  [{ state: 'unreadable', error: null }, 'Size unknown'],
] as const)('the total of a folder that is %j reads "%s"', (size, total) => {
  const entry = { ...fileEntry('/video/Films'), isDir: true }

  expect(describeSpace([{ entry, size }], 0).total).toBe(total)
})
