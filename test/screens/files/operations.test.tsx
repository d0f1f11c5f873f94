import { screen, waitFor } from '@testing-library/react-native'

import { chooseFromMenu, confirmDelete, openFiles, select } from '../../support/fileGestures'
import { shownNames, tap, type } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { textsIn, writeArchive } from '../../support/nasFiles'
import { openFolder, renderApp } from '../../support/renderApp'

const TWO = { '/docs/a.txt': 'A', '/docs/b.txt': 'B' }
const IN_BIN = { '/home/#recycle/Taxes/a.txt': 'A' }

async function createFolder(name) {
  await tap('New folder')
  await type('Name', name)
  await tap('Create')
}

async function chooseExtract(password = undefined) {
  const nas = await startNas()
  await writeArchive(nas, '/docs/box.zip', { 'a.txt': 'A' }, password)
  await openFolder(nas, '/docs')
  await chooseFromMenu('box.zip', 'Extract')
  return nas
}

test('a new folder appears in the list', async () => {
  await openFiles({})

  await tap('Add')
  await createFolder('Taxes')

  await waitFor(() => expect(shownNames()).toEqual(['Taxes']))
})

test('a bad name stays in its field, above the reason', async () => {
  await openFiles({})

  await tap('Add')
  await createFolder('2030/31')
  await screen.findByRole('alert', { name: 'A name cannot contain “/”.' })

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('2030/31')
})

describe('closing the sheet of a slow rename', () => {
  async function closeWhileRenamingTo(name) {
    const { nas } = await openFiles(TWO)
    const check = nas.inject({ api: 'List', method: 'getinfo' }, { kind: 'holdRequest' })
    await chooseFromMenu('a.txt', 'Rename')
    await type('Name', name)
    await tap('Rename')
    await waitFor(() => expect(nas.callsTo('List', 'getinfo')).not.toEqual([]))
    await tap('Close')
    return check
  }

  test('does not offer to discard it', async () => {
    await closeWhileRenamingTo('c.txt')

    expect(screen.queryByText('Discard')).not.toBeOnTheScreen()
  })

  test.each([
    ['c.txt', 'Renamed to “c.txt”'],
    ['b.txt', 'Rename: Already exists'],
  ])('to %s still tells how it ended', async (name, toast) => {
    const check = await closeWhileRenamingTo(name)

    check.release()

    expect(await screen.findByText(toast)).toBeOnTheScreen()
  })
})

test('two jobs that ended while the app was closed are both told', async () => {
  const { nas, phone } = await openFiles(TWO)
  nas.jobs.isPaused = true
  await chooseFromMenu('a.txt', 'Compress')
  await chooseFromMenu('b.txt', 'Compress')
  await waitFor(() => expect(nas.jobs.byId.size).toBe(2))
  screen.unmount()
  nas.jobs.finishAll()

  renderApp(phone)

  expect(await screen.findByText(/Compressed “.\.txt”.*Compressed “.\.txt”/s)).toBeOnTheScreen()
})

test("Delete asks first, with the count and the server's name", async () => {
  await openFiles(TWO)
  await select('a.txt', 'b.txt')

  await tap('Delete')

  expect(await screen.findByText('Delete 2 items from Home?')).toBeOnTheScreen()
})

test('cancelling a delete keeps the selection', async () => {
  await openFiles(TWO)
  await select('a.txt', 'b.txt')

  await tap('Delete')
  await tap('Cancel')

  expect(await screen.findByText('2 selected')).toBeOnTheScreen()
})

test('one answer can be applied to all the clashes of a paste', async () => {
  const { nas } = await openFiles({ ...TWO, '/docs/Old/a.txt': 'old', '/docs/Old/b.txt': 'old' })
  await select('a.txt', 'b.txt')
  await tap('Copy')
  await tap('Old')
  await screen.findByRole('link', { name: 'Old' })

  await tap('Paste')
  await tap('Apply to all', 'switch')
  await tap('Replace')
  await screen.findByText('Copied 2 items to “Old”')

  expect(textsIn(nas, '/docs/Old')).toEqual({ 'a.txt': 'A', 'b.txt': 'B' })
})

test('a running job can be cancelled from its strip', async () => {
  const { nas } = await openFiles(TWO)
  nas.jobs.isPaused = true
  await chooseFromMenu('a.txt', 'Compress')

  await tap('Cancel: Compressing “a.txt” to “a.zip”')

  expect(await screen.findByText(/: cancelled/)).toBeOnTheScreen()
})

test('a tap on a failed job in the strip shows the reason', async () => {
  const { nas } = await openFiles(TWO)
  nas.files.setAccess('/docs/b.txt', 'read')
  await select('a.txt', 'b.txt')
  await tap('Delete')
  await confirmDelete()

  await tap('1 deleted from “docs”, 1 failed')

  expect(await screen.findByText('This account does not have permission here.')).toBeOnTheScreen()
})

test('a protected archive asks for its password until it is right', async () => {
  const nas = await chooseExtract('open sesame')

  await tap('Here')
  await type('Archive password', 'guess')
  await tap('Extract')
  await screen.findByText('Wrong password')
  await type('Archive password', 'open sesame')
  await tap('Extract')
  await screen.findByText('Extracted “box.zip” to “docs”')

  expect(textsIn(nas, '/docs')).toEqual({ 'a.txt': 'A' })
})

test('the folder picker opens a folder that is made in it', async () => {
  await chooseExtract()

  await tap('To folder…')
  await createFolder('Unpacked')
  await screen.findByRole('link', { name: 'Unpacked' })
  await tap('Extract here')

  expect(await screen.findByText('Extracted “box.zip” to “Unpacked”')).toBeOnTheScreen()
})

test("the details name an item's owner", async () => {
  await openFiles(TWO)

  await chooseFromMenu('a.txt', 'Details')

  expect(await screen.findByText('owner')).toBeOnTheScreen()
})

test("the details count a folder's size on demand", async () => {
  await openFiles({ '/docs/Taxes/a.txt': 'x'.repeat(2048) })

  await chooseFromMenu('Taxes', 'Details')
  await tap('Count size')

  expect(await screen.findByText('2 KiB (2,048 bytes)')).toBeOnTheScreen()
})

test('the toast after a restore leads to the restored item', async () => {
  await openFiles(IN_BIN, '/home/#recycle/Taxes')
  await chooseFromMenu('a.txt', 'Restore')
  await screen.findByText('This folder is empty')

  await tap('Show')

  await waitFor(() => expect(shownNames()).toEqual(['a.txt']))
})

test('deleting inside the recycle bin says that it is permanent', async () => {
  await openFiles(IN_BIN, '/home/#recycle')

  await chooseFromMenu('Taxes', 'Delete')

  expect(await screen.findByText(/recycle bin is permanent/)).toBeOnTheScreen()
})
