import { sendRequest } from '@/lib/api/sendRequest'

import { virtualContent } from '../../../dev/fakeNas'
import { createNodeHttp } from '../../../dev/node/nodeHttp'
import { connectOwner } from '../../support/connectOwner'

const LIMIT = 16 * 2 ** 20

/** Asks for a file as if it were an ordinary reply, and notes how far the NAS read it. */
async function fetchReplyOf(size) {
  const { nas, client } = await connectOwner()
  const sent = { bytes: 0 }
  const read = (start, end) => {
    sent.bytes = end
    return Buffer.alloc(end - start, ' ')
  }
  nas.files.write('/video/a.mkv', { ...virtualContent(size), read })
  const { url, headers } = await client.openStream('/video/a.mkv')
  return { sent, reply: sendRequest(createNodeHttp(), { method: 'GET', url, headers }) }
}

test('a reply of 16 MiB is read', async () => {
  const { reply } = await fetchReplyOf(LIMIT)

  expect((await reply).body.length).toBe(LIMIT)
})

test('one byte more is refused', async () => {
  const { reply } = await fetchReplyOf(LIMIT + 1)

  await expect(reply).rejects.toThrow('16 MiB')
})

test('a reply of 300 MB is refused while it arrives', async () => {
  const { sent, reply } = await fetchReplyOf(300e6)

  await Promise.allSettled([reply])

  expect(sent.bytes).toBeLessThan(100e6)
})
