import { screen, waitFor } from '@testing-library/react-native'

import { describePercent } from '@/lib/downloadStation/describeTask'

import { LIST } from '../../support/downloadStation'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openDownloads, shownTitles } from '../../support/openDownloads'
import { fakePollTimers } from '../../support/pollTimers'
import { createTestPhone } from '../../support/testPhone'

// A card formats its percentage once per render, so those calls count the renders.
jest.mock('@/lib/downloadStation/describeTask', () => {
  const actual = jest.requireActual('@/lib/downloadStation/describeTask')
  return { ...actual, describePercent: jest.fn(actual.describePercent) }
})

const passPollInterval = fakePollTimers()
const passThreeSeconds = () => passPollInterval(3000)

async function openList(nas) {
  const phone = createTestPhone()
  const http = jest.spyOn(phone.services, 'http')
  await openDownloads(nas, { phone })
  await screen.findByRole('button', { name: 'Add task' })
  const countPolls = () => http.mock.calls.filter(([{ url }]) => url.endsWith('task.cgi')).length
  return { phone, countPolls }
}

test('a task that was added elsewhere shows after three seconds', async () => {
  const nas = await startNas()
  await openList(nas)
  nas.downloadStation.add({ title: 'later.iso' })

  await passThreeSeconds()

  await waitFor(() => expect(shownTitles()).toEqual(['later.iso']))
})

test('no poll starts while another is under way', async () => {
  const nas = await startNas()
  const { countPolls } = await openList(nas)
  const held = nas.inject(LIST, { kind: 'holdReply' })
  await passThreeSeconds()
  await held.reached

  await passThreeSeconds()

  expect(countPolls()).toBe(2)
})

test('a hidden tab polls nothing', async () => {
  const { countPolls } = await openList(await startNas())
  await tap('Settings', 'tab')

  await passThreeSeconds()

  expect(countPolls()).toBe(1)
})

test('an app in the background polls nothing', async () => {
  const { phone, countPolls } = await openList(await startNas())
  phone.setActive(false)

  await passThreeSeconds()

  const pollsInBackground = countPolls() - 1
  phone.setActive(true)
  expect(pollsInBackground).toBe(0)
})

test('with 1,200 tasks of which 5 are moving, a poll renders only those 5 again', async () => {
  const nas = await startNas({ now: () => 0 })
  const tasks = Array.from({ length: 1200 }, (_, index) =>
    nas.downloadStation.add({ size: 1000, bytesPerSecond: index < 5 ? 10 : 0 }),
  )
  await openList(nas)
  await screen.findByText(tasks[11].title)
  const drawnBefore = shownTitles()
  jest.mocked(describePercent).mockClear()

  nas.clock.advance(3000)
  await passThreeSeconds()

  await screen.findAllByText('3%')
  const drawn = jest.mocked(describePercent).mock.calls.map(([{ title }]) => title)
  expect(drawn.filter((title) => drawnBefore.includes(title))).toEqual(
    tasks.slice(0, 5).map(({ title }) => title),
  )
})

describe('a task that finishes while another tab is open', () => {
  async function finishOutOfSight() {
    const nas = await startNas({ now: () => 1_800_000_000_000 })
    nas.downloadStation.addFinished()
    nas.downloadStation.add({ bytesPerSecond: 100 })
    await openList(nas)
    await tap('Settings', 'tab')
    nas.clock.advance(60_000)
    await passPollInterval(60_000)
    return screen.findByLabelText('1 newly finished')
  }

  test('is counted on the tab within a minute', async () => {
    expect(await finishOutOfSight()).toBeOnTheScreen()
  })

  test('is no longer counted once the user has looked', async () => {
    await finishOutOfSight()

    await tap(/Downloads/, 'tab')

    await waitFor(() => expect(screen.queryByLabelText('1 newly finished')).not.toBeOnTheScreen())
  })
})
