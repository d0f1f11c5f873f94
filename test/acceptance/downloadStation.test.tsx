import { screen, waitFor } from '@testing-library/react-native'

import { LINK, linksOn, PAUSE } from '../support/downloadStation'
import { tap, type } from '../support/gestures'
import { startNas } from '../support/nas'
import { chooseFolder, openDownloads, share } from '../support/openDownloads'
import { openFolder } from '../support/renderApp'

async function addLinkAndHello() {
  // With the clock stopped, every pause is early enough for the NAS to undo it.
  const nas = await startNas({ now: () => 0 })
  await openDownloads(nas)
  await tap('Add task')
  await type('Links', `${LINK}\nhello`)
  await tap('Add')
  await screen.findByRole('button', { name: 'Done' })
  return nas
}

async function shareToDefault() {
  const nas = await startNas()
  const { phone } = await openFolder(nas)
  await tap('Settings', 'tab')
  await tap(/^Default folder/)
  await chooseFolder('video')
  await screen.findByText('/video')

  share(phone, LINK)
  await tap('Send')
  return nas
}

test('check 9: a URL and the line "hello" make one task', async () => {
  const nas = await addLinkAndHello()

  expect(linksOn(nas)).toEqual([LINK])
})

test('check 9: the invalid line is reported', async () => {
  await addLinkAndHello()

  expect(screen.getByRole('listitem', { name: /hello/ })).toHaveTextContent(
    /Skipped.*must start with/,
  )
})

test('check 9: pausing the new task leaves it paused', async () => {
  const nas = await addLinkAndHello()
  await tap('Done')

  await tap('Pause debian.iso')

  await waitFor(() => expect(nas.callsTo(PAUSE.api, 'pause')).toHaveLength(2))
  expect(nas.downloadStation.tasks()).toMatchObject([{ status: 'paused' }])
  expect(screen.getByText('Paused')).toBeOnTheScreen()
})

test('check 10: sending a shared page shows "Added"', async () => {
  await shareToDefault()

  expect(await screen.findByText('Added')).toBeOnTheScreen()
})

test('check 10: the task shows in the Download centre', async () => {
  await shareToDefault()

  await tap('Downloads', 'tab')

  expect(await screen.findByText('debian.iso')).toBeOnTheScreen()
})

test('check 10: the task goes to the quick-share folder', async () => {
  const nas = await shareToDefault()

  await screen.findByText('Added')

  expect(nas.downloadStation.tasks()).toMatchObject([{ uri: LINK, destination: 'video' }])
})
