import type { SearchCriteria } from '@/types/search'

import type { Scratch } from './scratch'
import { eventually } from '../../support/eventually'

export function searchTests(scratch: Scratch) {
  async function namesFoundBy(text: string, criteria?: SearchCriteria) {
    const id = await scratch.client.startSearch(scratch.folder, text, criteria)
    const finished = eventually(async () => {
      const page = await scratch.client.readSearch(id, { offset: 0, limit: 100 })
      expect(page.isFinished).toBe(true)
      return page.entries.map(({ name }) => name)
    })
    return finished.finally(() => scratch.client.cleanSearch(id))
  }

  test.each([
    ['Tax return', 'RETURN'],
    ['Tax return', 'tax return'],
    ['2024', '2024'],
    ['a,b', 'a,b'],
    ['Film [1080p] (2)', '[1080p] (2)'],
  ])('the folder %j alone is found by %j', async (name, text) => {
    await scratch.client.createFolder(scratch.folder, name)
    await scratch.client.createFolder(scratch.folder, 'Taxi')

    expect(await namesFoundBy(text)).toEqual([name])
  })

  test.each([
    [{ kind: 'folder' }, ['Taxes']],
    [{ kind: 'video' }, []],
    [{ modifiedFrom: Date.UTC(2001, 0) }, ['Taxes']],
    [{ modifiedBefore: Date.UTC(2001, 0) }, []],
  ] as const)('with no name, %j finds %j', async (criteria, names) => {
    await scratch.client.createFolder(scratch.folder, 'Taxes')

    expect(await namesFoundBy('', criteria)).toEqual(names)
  })

  test('a search with no hits finishes empty', async () => {
    expect(await namesFoundBy('nothing')).toEqual([])
  })
}
