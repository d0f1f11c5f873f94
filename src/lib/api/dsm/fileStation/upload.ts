import * as v from 'valibot'

import { sendFile } from '@/lib/api/carryFile'
import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { queryTarget } from '@/lib/api/dsm/core/encode'
import { readReply } from '@/lib/api/dsm/core/reply'
import { NasError, refuse } from '@/lib/api/nasError'
import { alreadyExistsError } from '@/lib/files/fileErrors'
import { assertDestination } from '@/lib/files/guards'
import { assertFreeSpace } from '@/lib/transfers/freeSpace'
import type { FileServices, LocalUri } from '@/types/localFiles'
import type { UploadOptions } from '@/types/transfers'

const CALL = { api: 'SYNO.FileStation.Upload', method: 'upload' } as const
const TOO_LARGE = 413

const replySchema = v.optional(v.object({ blSkip: v.optional(v.boolean()) }))

export async function upload(
  dsm: Dsm,
  { localFiles, courier }: Pick<FileServices, 'localFiles' | 'courier'>,
  source: LocalUri,
  folder: string,
  { mtime, signal, onProgress }: UploadOptions = {},
): Promise<void> {
  assertDestination(folder)
  const size = localFiles.sizeOf(source)
  if (size === null) {
    refuse('Farbay can no longer read this file. Pick it again.')
  }
  if (courier.copiesUploads) assertFreeSpace(localFiles, size)

  const reply = await dsm.invoke('write', CALL, async (invocation) => {
    const response = await sendFile(courier, {
      target: queryTarget(invocation),
      tunnelled: invocation.route.tunnelled,
      uri: source,
      fieldName: 'file',
      fields: formFields(folder, mtime),
      signal,
      // The phone counts the form around the file too.
      onProgress: (bytesSent) => onProgress?.(Math.min(bytesSent, size), size),
    })
    if (response.status === TOO_LARGE) throw tooLargeError()
    return readReply(CALL.api, response, replySchema)
  })
  if (reply?.blSkip) throw alreadyExistsError()
}

/** `overwrite` is left out, so that DSM refuses a taken name rather than replace or skip. */
function formFields(folder: string, mtime?: number): Record<string, string> {
  const fields = { path: folder, create_parents: 'false' }
  return mtime ? { ...fields, mtime: String(Math.floor(mtime)) } : fields
}

function tooLargeError(): NasError {
  const message = 'The server, or a proxy in front of it, refuses a file this large (HTTP 413).'
  return new NasError('refused', message, { httpStatus: TOO_LARGE })
}
