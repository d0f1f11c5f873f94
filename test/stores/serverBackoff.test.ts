import { systemClock } from '@/lib/clock'
import { createEmitter } from '@/lib/emitter'
import { appError } from '@/lib/errorCodes'
import { createServerBackoff } from '@/stores/servers/serverBackoff'

import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

const SERVER_ID = 'home'

let phone, core, answers, backoff
beforeEach(async () => {
  phone = createTestPhone({ clock: systemClock })
  core = await startCore(phone)
  answers = createEmitter()
  const connections = { ...core.connections, onAnswer: answers.subscribe }
  backoff = createServerBackoff({ ...core, services: phone.services, connections }, SERVER_ID)
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

/** Resolves to how many milliseconds the wait after that error took. */
async function measureWait(errorCode = 'unreachable') {
  const startedAt = Date.now()
  const duration = backoff.wait(appError(errorCode)).then(() => Date.now() - startedAt)
  await jest.advanceTimersByTimeAsync(300_000)
  return duration
}

async function measureWaits(count) {
  const durations = []
  while (durations.length < count) durations.push(await measureWait())
  return durations
}

test('each wait is twice as long as the one before', async () => {
  expect(await measureWaits(4)).toEqual([2000, 4000, 8000, 16_000])
})

test('no wait is longer than a minute', async () => {
  expect(Math.max(...(await measureWaits(8)))).toBe(60_000)
})

test('the first wait for a sign-in is already a minute', async () => {
  expect(await measureWait('loginRefused')).toBe(60_000)
})

test.each([
  ['the server answers another request', () => answers.emit(SERVER_ID)],
  ['the user taps Retry', () => core.connections.retry(SERVER_ID)],
  ['the user returns to the app', () => phone.setActive(true)],
  ['the app stops', () => core.lifecycle.stop()],
])('a wait ends when %s', async (_event, trigger) => {
  setTimeout(trigger, 700)

  expect(await measureWait()).toBe(700)
})

test('an answer from another server does not end a wait', async () => {
  setTimeout(() => answers.emit('office'), 700)

  expect(await measureWait()).toBe(2000)
})

test('an answer does not end the wait for a sign-in', async () => {
  setTimeout(() => answers.emit(SERVER_ID), 700)

  expect(await measureWait('loginRefused')).toBe(60_000)
})

test('a wait lasts half a second even while the server answers other requests nonstop', async () => {
  setInterval(() => answers.emit(SERVER_ID), 100)

  expect(await measureWait()).toBe(500)
})

test('a wait does not end while the app is in the background', async () => {
  phone.setActive(false)
  setTimeout(() => phone.setActive(true), 90_000)

  expect(await measureWait()).toBe(90_000)
})

test('a Retry that came during the try spares one wait', async () => {
  core.connections.retry(SERVER_ID)

  expect(await measureWaits(2)).toEqual([0, 4000])
})
