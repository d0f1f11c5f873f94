import { appError } from '@/lib/errorCodes'

const MAX_REPLY_BYTES = 16 * 1024 * 1024

/** Every `Http` calls this as a body arrives. When it throws, `sendRequest` hangs up. */
export function assertReplyFits(receivedBytes: number): void {
  if (receivedBytes > MAX_REPLY_BYTES) throw appError('replyTooLarge')
}

/** Reads a fetched body as text. Its length is counted, since a compressed reply declares none. */
export async function readBody(body: ReadableStream<Uint8Array> | null): Promise<string> {
  if (!body) return ''
  const reader = body.getReader()
  const decoder = new TextDecoder()
  let receivedBytes = 0
  let text = ''
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.byteLength
    assertReplyFits(receivedBytes)
    text += decoder.decode(chunk.value, { stream: true })
  }
  return text + decoder.decode()
}
