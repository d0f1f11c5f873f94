import { fetch } from 'expo/fetch'

import { phoneHttp } from '@/platform/phoneHttp'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

function chunksOf(...chunks) {
  return async () => ({ done: chunks.length === 0, value: chunks.shift() })
}

function send({
  read = chunksOf(Buffer.from('body')),
  signal = new AbortController().signal,
  ...request
} = {}) {
  const headers = new Headers({ 'Content-Type': 'video/mp4' })
  jest
    .mocked(fetch)
    .mockResolvedValue({ status: 206, headers, body: { getReader: () => ({ read }) } })
  return phoneHttp({
    method: 'GET',
    url: 'https://nas.example.org',
    headers: {},
    signal,
    ...request,
  })
}

const sentOptions = () => jest.mocked(fetch).mock.lastCall[1]

test('a reply has its header names in lower case', async () => {
  expect(await send()).toEqual({
    status: 206,
    headers: { 'content-type': 'video/mp4' },
    body: 'body',
  })
})

test('the cookie jar is off', async () => {
  await send()

  expect(sentOptions().credentials).toBe('omit')
})

test('redirects are not followed', async () => {
  await send()

  expect(sentOptions().redirect).toBe('manual')
})

test('a request for headers only hangs up once they have come', async () => {
  await send({ headersOnly: true })

  expect(sentOptions().signal.aborted).toBe(true)
})

test('an abort ends a request whose body never settles', async () => {
  const sending = send({ read: () => new Promise(() => {}), signal: AbortSignal.timeout(10) })

  await expect(sending).rejects.toMatchObject({ kind: 'cancelled' })
})

test('a character that is split between two chunks stays whole', async () => {
  const bytes = Buffer.from('影片')

  const { body } = await send({ read: chunksOf(bytes.subarray(0, 4), bytes.subarray(4)) })

  expect(body).toBe('影片')
})

test('a body that never ends is refused once it passes the limit', async () => {
  const read = async () => ({ done: false, value: Buffer.alloc(2 ** 20, ' ') })

  await expect(send({ read })).rejects.toThrow('16 MiB')
})
