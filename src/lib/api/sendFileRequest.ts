import type { HttpResponse } from '@/types/http'
import type { DownloadRequest, FileRequest, FileTransport, UploadRequest } from '@/types/localFiles'

import { assertFromServer, NO_CACHE_HEADERS, noReplyError } from './sendRequest'

type Outgoing<Request> = Omit<Request, 'signal'> & { signal?: AbortSignal }

/** Posts a multipart form with a file from the phone's disk. */
export async function sendFile(
  transport: FileTransport,
  request: Outgoing<UploadRequest>,
): Promise<HttpResponse> {
  const response = await sendFileRequest(request, transport.upload)
  assertFromServer(response)
  return response
}

/** Saves a reply to the phone's disk. The phone shows neither its status nor its headers. */
export function fetchFile(
  transport: FileTransport,
  request: Outgoing<DownloadRequest>,
): Promise<void> {
  return sendFileRequest(request, transport.download)
}

/** It sets no deadline: a file may take hours, and the transport gives up when nothing moves. */
async function sendFileRequest<Request extends Outgoing<FileRequest>, Result>(
  request: Request,
  send: (request: Request & FileRequest) => Promise<Result>,
): Promise<Result> {
  const { target, signal = new AbortController().signal } = request
  if (signal.aborted) throw noReplyError(signal)
  const headers = { ...NO_CACHE_HEADERS, ...target.headers }
  try {
    return await send({ ...request, target: { url: target.url, headers }, signal })
  } catch {
    throw noReplyError(signal)
  }
}
