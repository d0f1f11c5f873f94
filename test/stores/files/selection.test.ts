import { createSelection } from '@/stores/files/selectionStore'

import { fileEntry } from '../../support/fileEntries'

const ROWS = ['/docs/a', '/docs/b', '/docs/c', '/docs/d'].map((path) => fileEntry(path))

test.each([
  ['down', ROWS],
  ['up', ROWS.toReversed()],
])('a range that runs %s the list is selected in that order', (_, inOrder) => {
  const selection = createSelection()
  selection.setRows(ROWS)
  selection.extendTo(inOrder[0])

  selection.extendTo(inOrder[3])

  expect([...selection.store.getState().entries.values()]).toEqual(inOrder)
})
