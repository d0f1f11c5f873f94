import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { answer, cancel, startFileManager } from './fileManager'
import { PROFILES } from '../../support/nas'
import { textsIn } from '../../support/nasFiles'

const DELETED = '/home/#recycle/Taxes/2031/a'

describe.each(PROFILES)('on DSM %s', (profile) => {
  async function startAfterDeleting(path) {
    const manager = await startFileManager({ '/home/Taxes/2031/a': 'A' }, { profile })
    const { files, serverId } = manager
    await files.delete(serverId, [path])
    return { ...manager, restore: (paths, ask = cancel) => files.restore(serverId, paths, ask) }
  }

  test('Restore says where it put the item', async () => {
    const { restore } = await startAfterDeleting('/home/Taxes/2031/a')

    expect(describeFinishedJob(await restore([DELETED]))).toBe('Restored “a” to “2031”')
  })

  test('Restore makes the old folders again', async () => {
    const { nas, restore } = await startAfterDeleting('/home/Taxes')

    await restore([DELETED])

    expect(textsIn(nas, '/home')).toEqual({ 'Taxes/2031/a': 'A' })
  })

  test('items from several folders each go back to their own', async () => {
    const { nas, restore } = await startAfterDeleting('/home/Taxes')
    nas.files.write('/home/#recycle/a', 'another')

    await restore([DELETED, '/home/#recycle/a'])

    expect(textsIn(nas, '/home')).toEqual({ 'Taxes/2031/a': 'A', a: 'another' })
  })

  test.each([
    ['skip', { 'Taxes/2031/a': 'newer', '#recycle/Taxes/2031/a': 'A' }],
    ['replace', { 'Taxes/2031/a': 'A' }],
  ])('a name that has been taken since is asked about: %s', async (choice, expected) => {
    const { nas, restore } = await startAfterDeleting('/home/Taxes')
    nas.files.write('/home/Taxes/2031/a', 'newer')

    await restore([DELETED], answer(choice))

    expect(textsIn(nas, '/home')).toEqual(expected)
  })
})
