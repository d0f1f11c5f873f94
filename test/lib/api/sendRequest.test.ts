import { sendRequest } from '@/lib/api/sendRequest'

import { createNodeHttp } from '../../../dev/node/nodeHttp'
import { startNas } from '../../support/nas'

async function sendToHangingNas(options) {
  const nas = await startNas()
  nas.setReachability('hanging')
  return sendRequest(createNodeHttp(), { method: 'GET', url: nas.url, headers: {}, ...options })
}

test('a request that gets no answer ends at its deadline', async () => {
  await expect(sendToHangingNas({ timeoutMs: 20 })).rejects.toMatchObject({ kind: 'unreachable' })
})

test('a cancelled request is not taken for an unreachable server', async () => {
  const signal = AbortSignal.timeout(20)

  await expect(sendToHangingNas({ signal })).rejects.toMatchObject({ kind: 'cancelled' })
})

test("the transport's own error text, which may contain a session id, is withheld", async () => {
  const http = ({ url }) => Promise.reject(new Error(`fetch failed: ${url}`))

  const sending = sendRequest(http, { method: 'GET', url: '/?_sid=secret', headers: {} })

  await expect(sending).rejects.toHaveProperty('message', expect.not.stringContaining('secret'))
})
