import { screen, waitFor } from '@testing-library/react-native'

import { openFiles } from '../../support/fileGestures'
import { shownNames, switchServer, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { writeTexts } from '../../support/nasFiles'
import { openFolder, renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'

const FILES = { '/docs/a.txt': 'long text', '/docs/b.txt': '', '/docs/Taxes/2025/form.txt': '' }

const untilShown = (...names) => waitFor(() => expect(shownNames()).toEqual(names))

describe('after a restart', () => {
  let nas, phone
  beforeEach(async () => {
    ;({ nas, phone } = await openFiles(FILES, '/docs/Taxes/2025'))
    await untilShown('form.txt')
    screen.unmount()
  })

  test('a server opens at its last folder, and lists no other', async () => {
    const listings = () =>
      ['list', 'list_share'].flatMap((method) => nas.callsTo('FileStation.List', method))
    const countBefore = listings().length

    renderApp(phone)
    await tap('Home')

    await untilShown('form.txt')
    expect(listings()).toHaveLength(countBefore + 1)
  })

  test('a last folder that is gone gives way to its nearest parent', async () => {
    nas.files.remove('/docs/Taxes')

    renderApp(phone)
    await tap('Home')

    await untilShown('a.txt', 'b.txt')
    expect(screen.getByText('“Taxes” is no longer there.')).toBeOnTheScreen()
  })
})

test('after a switch of server and back, Back walks up from the last folder', async () => {
  const [home, office] = [await startNas(), await startNas()]
  writeTexts(home, FILES)
  const phone = createTestPhone()
  await saveServer(phone, office, { name: 'Office' })
  await openFolder(home, '/docs/Taxes/2025', { phone })
  await switchServer('Office')
  await tap('video')
  await screen.findByText('This folder is empty')
  await switchServer('Home')
  await untilShown('form.txt')

  await tap('Back')

  await waitFor(() => expect(shownNames()).toEqual(['2025']))
})

describe('a folder that is sorted from Z to A', () => {
  beforeEach(async () => {
    await openFiles(
      { '/docs/a.txt': '', '/docs/b.txt': '', '/docs/Inner/c.txt': '', '/docs/Inner/d.txt': '' },
      '/docs/Inner',
    )
    await tap('View and sort')
    await tap('Z to A', 'radio')
  })

  test('leaves its parent as it was', async () => {
    await tap('Done')
    await untilShown('d.txt', 'c.txt')

    await tap('Back')

    expect(shownNames()).toEqual(['Inner', 'a.txt', 'b.txt'])
  })

  test('can make that the default', async () => {
    await tap('Make this the default')

    await tap('Back')

    await waitFor(() => expect(shownNames()).toEqual(['Inner', 'b.txt', 'a.txt']))
  })
})

describe('a file that was opened', () => {
  beforeEach(async () => {
    await openFiles(FILES)
    await tap('a.txt')
    await screen.findByText('long text')
    await tap('Close')
    await tap('Shared folders', 'link')
    await screen.findByRole('heading', { name: 'Recent files' })
  })

  test('opens again from Recent files', async () => {
    await tap('a.txt')

    expect(await screen.findByText('long text')).toBeOnTheScreen()
  })

  test('can be taken off Recent files', async () => {
    await tap('More for recent file a.txt')
    await tap('Remove from this list')

    await waitFor(() => expect(screen.queryByText('Recent files')).not.toBeOnTheScreen())
  })
})
