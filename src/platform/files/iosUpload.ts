import { randomUUID } from 'expo-crypto'
import { type File, FileMode, type UploadResult, UploadType } from 'expo-file-system'

import { cancelledError } from '@/lib/api/nasError'
import { systemClock } from '@/lib/clock'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { UploadRequest } from '@/types/localFiles'

import { fileToRead, fileToWrite } from './fileUris'
import { withStallTimeout } from './withStallTimeout'

const CHUNK_BYTES = 1024 * 1024

const utf8 = new TextEncoder()

/**
 * The library's own form would carry the name with its accents and Hangul decomposed, which DSM takes
 * for another name, and its fields in any order. So the form is written here and sent as it is.
 */
export async function uploadOnIos(fileRequest: UploadRequest): Promise<UploadResult> {
  const boundary = randomUUID()
  const form = fileToWrite(`${SCRATCH_FOLDER}/${boundary}`)
  try {
    await writeForm(form, boundary, fileRequest)
    return await withStallTimeout(fileRequest, ({ report, headers, ...controls }) =>
      form.upload(fileRequest.target.url, {
        ...controls,
        uploadType: UploadType.BINARY_CONTENT,
        // DSM cannot read a boundary in quotes.
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
        onProgress: ({ bytesSent }) => report(bytesSent),
      }),
    )
  } finally {
    if (form.exists) form.delete()
  }
}

async function writeForm(form: File, boundary: string, fileRequest: UploadRequest): Promise<void> {
  const source = fileToRead(fileRequest.uri)
  const { fields, fieldName, fileName = source.name, signal } = fileRequest
  const startPart = (name: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`
  const opening = utf8.encode(
    [
      ...Object.entries(fields).map(([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`),
      `${startPart(fieldName)}; filename="${fileName}"\r\n`,
      'Content-Type: application/octet-stream\r\n\r\n',
    ].join(''),
  )
  const closing = utf8.encode(`\r\n--${boundary}--\r\n`)

  form.write(opening)
  const writer = form.open(FileMode.Append)
  try {
    await readInChunks(source, signal, (bytes) => writer.writeBytes(bytes))
    writer.writeBytes(closing)
  } finally {
    writer.close()
  }
  if (form.size !== opening.length + source.size + closing.length) {
    throw new Error('The form was not written whole')
  }
}

/** Reading and writing block JavaScript, so the screens get a turn after each chunk. */
async function readInChunks(
  file: File,
  signal: AbortSignal,
  onChunk: (bytes: Uint8Array) => void,
): Promise<void> {
  const reader = file.open(FileMode.ReadOnly)
  try {
    for (let bytesLeft = file.size; bytesLeft > 0; bytesLeft -= CHUNK_BYTES) {
      onChunk(reader.readBytes(CHUNK_BYTES))
      await systemClock.wait(0, signal)
      if (signal.aborted) throw cancelledError()
    }
  } finally {
    reader.close()
  }
}
