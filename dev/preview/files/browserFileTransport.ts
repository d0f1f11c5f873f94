import { noop } from 'es-toolkit'

import { nameOf } from '@/lib/files/paths'
import type { FileTransport } from '@/types/localFiles'

import { blobAt, blobs } from './browserDisk'
import { fetchThroughGateway } from '../gateway'

/** An upload shows no progress here, and a download that broke starts again. */
export const browserFileTransport: FileTransport = {
  async upload({ target, uri, fieldName, fields, signal }) {
    const body = new FormData()
    Object.entries(fields).forEach(([name, value]) => body.append(name, value))
    body.append(fieldName, blobAt(uri), nameOf(uri))
    const response = await fetchThroughGateway(target, { method: 'POST', body, signal })
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    }
  },

  async download({ target, path, signal, onProgress }) {
    const response = await fetchThroughGateway(target, { signal })
    if (!response.ok) throw new Error(`The response has status ${response.status}`)
    let bytesDone = 0
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        bytesDone += chunk.length
        onProgress?.(bytesDone)
        controller.enqueue(chunk)
      },
    })
    blobs.set(path, await new Response(response.body?.pipeThrough(counter)).blob())
  },

  pauseDownloadsIn: noop,
  allowWhileSuspended: noop,
  keepAwake: noop,
  copiesUploads: false,
  runsInBackground: false,
}
