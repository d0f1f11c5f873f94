import { screen, waitFor } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { CREATE, LINK, linksOn, numberedLinks, SINTEL_TORRENT } from '../../support/downloadStation'
import { tap, type } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { chooseFolder, openDownloads } from '../../support/openDownloads'

async function openSheet(account) {
  const nas = await startNas()
  const { phone } = await openDownloads(nas, account)
  await tap('Add task')
  return { nas, phone }
}

async function add(text) {
  await type('Links', text)
  await tap('Add')
}

test("a fresh install adds to Download Station's own default folder", async () => {
  const { nas } = await openSheet()

  await add(LINK)

  await screen.findByText('debian.iso')
  expect(nas.downloadStation.tasks()).toMatchObject([{ destination: 'downloads' }])
})

test('a folder that a task was sent to is offered the next time', async () => {
  const { nas } = await openSheet()
  const [first, second] = numberedLinks(2)
  await tap(/^Destination/)
  await chooseFolder('video')
  await add(first)
  await screen.findByText('Added')
  await tap('Add task')

  await tap('video', 'radio')
  await add(second)

  await waitFor(() =>
    expect(nas.downloadStation.tasks()[1]).toMatchObject({ destination: 'video' }),
  )
})

test('Paste puts the copied text on a line of its own', async () => {
  const { phone } = await openSheet()
  const [typed, copied] = numberedLinks(2)
  phone.state.pasteboard = copied
  await type('Links', typed)

  await tap('Paste')

  await waitFor(() =>
    expect(screen.getByLabelText('Links')).toHaveProp('value', `${typed}\n${copied}`),
  )
})

test('a 21st link is refused, and the text is kept', async () => {
  await openSheet()
  const text = numberedLinks(21).join('\n')

  await add(text)

  await screen.findByText('Add at most 20 links at once. There are 21.')
  expect(screen.getByLabelText('Links')).toHaveProp('value', text)
})

test('only the line that failed stays in the box', async () => {
  const { nas } = await openSheet()
  nas.downloadStation.switches.taskLimit = 1
  const links = numberedLinks(2)

  await add(links.join('\r\n'))

  await waitFor(() => expect(screen.getByLabelText('Links')).toHaveProp('value', links[1]))
})

test('a skipped line stays in the box, to be corrected', async () => {
  await openSheet()

  await add(`${LINK}\nhtp://mirror.example/b.iso`)

  await screen.findByRole('button', { name: 'Done' })
  expect(screen.getByLabelText('Links')).toHaveProp('value', 'htp://mirror.example/b.iso')
})

test('the report lists a failure above the successes', async () => {
  const { nas } = await openSheet()
  nas.downloadStation.switches.taskLimit = 2

  await add(numberedLinks(3).join('\n'))

  expect((await screen.findAllByRole('listitem'))[0]).toHaveTextContent(/Failed/)
})

describe('closing the sheet while the NAS is slow', () => {
  async function closeWhileSending() {
    const { nas } = await openSheet()
    const held = nas.inject(CREATE, { kind: 'holdRequest' })
    await add(LINK)
    await screen.findByText('Sending', { includeHiddenElements: true })
    await tap('Close')
    return { nas, held }
  }

  test('offers no Discard, and shows that the link is being sent', async () => {
    await closeWhileSending()

    expect(screen.queryByText('Discard')).not.toBeOnTheScreen()
    expect(await screen.findByText('Sending')).toBeOnTheScreen()
  })

  test('brings the link back if it is then refused', async () => {
    const { nas, held } = await closeWhileSending()
    nas.downloadStation.switches.taskLimit = 0

    held.release()

    await screen.findByRole('button', { name: 'Send' })
    expect(screen.getByText(LINK)).toBeOnTheScreen()
  })
})

describe('an account with no default folder', () => {
  test('is asked for a folder', async () => {
    const { nas } = await openSheet(ACCOUNTS.family)
    await add(LINK)

    await chooseFolder('video')

    await waitFor(() => expect(linksOn(nas)).toEqual([LINK]))
  })

  test('can make the chosen folder its default', async () => {
    const { nas } = await openSheet(ACCOUNTS.family)
    await add(LINK)
    await chooseFolder('video')

    await tap('Make it the default')

    await waitFor(() => expect(nas.downloadStation.defaultFolders.get('family')).toBe('video'))
  })
})

describe('a .torrent file', () => {
  async function pick(name, content) {
    const { nas, phone } = await openSheet()
    phone.files.pickNext({ name, content })
    await tap('.torrent file')
    return nas
  }

  test('starts with the files that were left ticked', async () => {
    const nas = await pick('Sintel.torrent', SINTEL_TORRENT)

    await tap(/^Sintel\.srt/, 'checkbox')
    await tap('Start download')

    await screen.findByText('Added')
    expect(nas.downloadStation.tasks()).toMatchObject([{ files: [{ name: 'Sintel.mp4' }] }])
  })

  test('leaves nothing on the NAS when its sheet is closed', async () => {
    const nas = await pick('Sintel.torrent', SINTEL_TORRENT)
    await screen.findByText('Sintel.mp4')

    await tap('Close')

    await waitFor(() => expect(nas.downloadStation.torrentDrafts.size).toBe(0))
  })

  test('of the wrong kind gets a message that names it', async () => {
    await pick('notes.txt', 'Buy milk')

    expect(await screen.findByText('“notes.txt” is not a .torrent file.')).toBeOnTheScreen()
  })
})
