import { readBody } from '@/lib/api/readBody'
import type { Http } from '@/types/http'

import { isForQuickConnect, namesDemoId } from './demoRelayId'
import { fetchThroughGateway, ONLY_DEMO_SERVERS } from './gateway'
import { showNotice } from '../panel/panelStore'

export const browserHttp: Http = async (request) => {
  // The fake directory would only say that a real ID does not exist.
  if (isForQuickConnect(request) && !namesDemoId(request)) showNotice(ONLY_DEMO_SERVERS)

  const { method, body, signal, headersOnly } = request
  const response = await fetchThroughGateway(request, { method, body, signal })
  if (headersOnly) await response.body?.cancel()
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: headersOnly ? '' : await readBody(response.body),
  }
}
