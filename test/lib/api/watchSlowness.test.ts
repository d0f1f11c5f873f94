import { noop } from 'es-toolkit'

import { watchSlowness } from '@/lib/api/watchSlowness'

const REPLY = { status: 200, headers: {}, body: '' }

let isSlow, send
beforeEach(() => {
  jest.useFakeTimers()
  isSlow = false
  const http = watchSlowness(
    async ({ url }) => (url === 'silent' ? new Promise(noop) : REPLY),
    (reported) => (isSlow = reported),
  )
  send = (url) => http({ method: 'GET', url, headers: {}, signal: new AbortController().signal })
})
afterEach(() => jest.useRealTimers())

test('a silent server is called slow within five seconds', () => {
  void send('silent')

  jest.advanceTimersByTime(5000)

  expect(isSlow).toBe(true)
})

test('one silent address does not count while another answers', async () => {
  void send('silent')
  await send('answering')

  jest.advanceTimersByTime(5000)

  expect(isSlow).toBe(false)
})

test('any reply ends the slowness', async () => {
  void send('silent')
  jest.advanceTimersByTime(5000)

  await send('answering')

  expect(isSlow).toBe(false)
})
