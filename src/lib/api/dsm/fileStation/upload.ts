import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { queryTarget } from '@/lib/api/dsm/core/encode'
import { readReply } from '@/lib/api/dsm/core/reply'
import { sendFile } from '@/lib/api/sendFileRequest'
import { appError } from '@/lib/errorCodes'
import { alreadyExistsError } from '@/lib/files/fileErrors'
import { assertDestination } from '@/lib/files/guards'
import { assertFreeSpace } from '@/lib/transfers/limits'
import type { FileServices, LocalUri } from '@/types/localFiles'
import type { UploadOptions } from '@/types/transfers'

const CALL = { api: 'SYNO.FileStation.Upload', method: 'upload' } as const
const TOO_LARGE = 413

const replySchema = v.optional(v.object({ blSkip: v.optional(v.boolean()) }))

export async function upload(
  dsm: Dsm,
  { localFiles, fileTransport }: Pick<FileServices, 'localFiles' | 'fileTransport'>,
  source: LocalUri,
  folder: string,
  { fileName, mtime, signal, onProgress }: UploadOptions = {},
): Promise<void> {
  assertDestination(folder)
  const size = localFiles.sizeOf(source)
  if (size === null) {
    throw appError('sourceUnreadable')
  }
  if (fileTransport.copiesUploads) await assertFreeSpace(localFiles, size)

  const reply = await dsm.invoke('write', CALL, async (invocation) => {
    const response = await sendFile(fileTransport, {
      target: queryTarget(invocation),
      tunnelled: invocation.route.tunnelled,
      uri: source,
      fileName,
      fieldName: 'file',
      fields: formFields(folder, mtime),
      signal,
      // The phone counts the form around the file too.
      onProgress: (bytesSent) => onProgress?.(Math.min(bytesSent, size), size),
    })
    if (response.status === TOO_LARGE) throw appError('tooLargeForServer')
    return readReply(CALL.api, response, replySchema)
  })
  if (reply?.blSkip) throw alreadyExistsError()
}

/** `overwrite` is left out, so that DSM refuses a taken name rather than replace or skip. */
function formFields(folder: string, mtime?: number): Record<string, string> {
  const fields = { path: folder, create_parents: 'false' }
  return mtime ? { ...fields, mtime: String(Math.floor(mtime)) } : fields
}
