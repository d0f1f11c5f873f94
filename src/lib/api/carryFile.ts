import type { Http, HttpResponse } from '@/types/http'
import type { Courier, DownloadErrand, UploadErrand } from '@/types/localFiles'

import { sendRequest } from './sendRequest'

// A file may take as long as it needs. The courier gives up by itself when nothing moves.
const TIMEOUT_MS = 7 * 24 * 3600 * 1000

type Order<Errand> = Omit<Errand, 'signal'> & { signal?: AbortSignal }

/** `sendRequest` for a multipart form with a file from the phone's disk. */
export function sendFile(courier: Courier, order: Order<UploadErrand>): Promise<HttpResponse> {
  const { target, signal } = order
  const http: Http = (request) => courier.upload({ ...order, signal: request.signal })
  return sendRequest(http, { method: 'POST', ...target, signal, timeoutMs: TIMEOUT_MS })
}

/** `sendRequest` for a reply that goes to the phone's disk. Its status and headers stay unseen. */
export async function fetchFile(courier: Courier, order: Order<DownloadErrand>): Promise<void> {
  const { target, signal } = order
  const http: Http = async (request) => {
    await courier.download({ ...order, signal: request.signal })
    return { status: 200, headers: {}, body: '' }
  }
  await sendRequest(http, { method: 'GET', ...target, signal, timeoutMs: TIMEOUT_MS })
}
