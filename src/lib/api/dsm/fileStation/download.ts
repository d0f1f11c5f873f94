import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { type Invocation, queryTarget } from '@/lib/api/dsm/core/encode'
import { cancelledError, throwInvalidInput } from '@/lib/api/nasError'
import { fetchFile } from '@/lib/api/sendFileRequest'
import { sendRequest } from '@/lib/api/sendRequest'
import { appError } from '@/lib/errorCodes'
import { parentOf, segmentsOf } from '@/lib/files/paths'
import {
  hasZipEnd,
  OPENING_BYTES,
  opensLikeErrorPage,
  readsLikeErrorPage,
  versionOf,
} from '@/lib/transfers/fileChecks'
import { assertFreeSpace } from '@/lib/transfers/limits'
import type { FileEntry } from '@/types/files'
import type { HttpTarget } from '@/types/http'
import type { FileServices, LocalPath } from '@/types/localFiles'
import type { DownloadResult, TransferOptions } from '@/types/transfers'

import { checkFirstByte, findEntry, openingRequest } from './firstByte'

const MAX_TRIES = 3
const MAX_ERROR_PAGE_BYTES = 1024 * 1024

type Phone = Pick<FileServices, 'localFiles' | 'fileTransport'>

/** One try at one version of a file. */
interface Attempt extends Phone, TransferOptions {
  dsm: Dsm
  entry: FileEntry
  part: LocalPath
}

export async function download(
  dsm: Dsm,
  { localFiles, fileTransport }: Phone,
  path: string,
  destination: LocalPath,
  options: TransferOptions = {},
): Promise<DownloadResult> {
  assertDownloadable(path)
  const partsFolder = `${destination}.parts`
  let entry = await findEntry(dsm, path)

  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    // Named after the version that it holds, so that two versions can never be joined.
    const part = `${partsFolder}/${versionOf(entry)}`
    const attempt = { ...options, dsm, localFiles, fileTransport, entry, part }
    const wasContinued = await fetchPart(attempt)

    const isWhole = await holdsTheFile(attempt)
    if (!isWhole) localFiles.remove(part)
    entry = await findEntry(dsm, path)
    if (options.signal?.aborted) throw cancelledError()
    // A file that has changed once may just have been saved, so it gets a second try.
    const wasChanging = tries > 0 && !wasContinued && hasGrown(attempt, entry)
    if (isWhole && (wasChanging || isUnchanged(attempt, entry))) {
      await localFiles.move(part, destination)
      localFiles.remove(partsFolder)
      return { wasChanging }
    }
  }
  localFiles.remove(partsFolder)
  throw appError('fileKeepsChanging')
}

export function assertDownloadable(path: string): void {
  if (segmentsOf(path).length < 2) {
    const message = 'A shared folder cannot be downloaded whole. Open it and select what you need.'
    throwInvalidInput(message)
  }
}

function isUnchanged({ localFiles, entry, part }: Attempt, now: FileEntry): boolean {
  return (
    versionOf(now) === versionOf(entry) && (entry.isDir || localFiles.sizeOf(part) === now.size)
  )
}

function hasGrown({ localFiles, entry, part }: Attempt, now: FileEntry): boolean {
  return !entry.isDir && now.size > entry.size && now.size >= (localFiles.sizeOf(part) ?? 0)
}

/** Resolves to true if it went on from the bytes of an earlier request. */
function fetchPart(attempt: Attempt): Promise<boolean> {
  const { dsm, localFiles, fileTransport, entry, part, signal, onProgress } = attempt
  return dsm.invoke('read', callFor(entry), async (invocation) => {
    const target = targetOf(invocation)
    const answer = await checkFirstByte(dsm, entry.path, target, signal)
    if (answer === 'errorPage') throw appError('errorPage')

    if (!(await canGoOn(attempt))) localFiles.remove(parentOf(part))
    const bytesKept = localFiles.sizeOf(part)
    if (bytesKept === entry.size) return true
    assertFreeSpace(localFiles, entry.size - (bytesKept ?? 0))

    try {
      await fetchFile(fileTransport, {
        target,
        tunnelled: invocation.route.tunnelled,
        path: part,
        signal,
        onProgress: (bytesDone) => onProgress?.(bytesDone, entry.size),
      })
      return bytesKept !== null
    } catch (error) {
      // The phone reports a disk that has filled up just as it does a broken connection.
      assertFreeSpace(localFiles, 0)
      throw error
    }
  })
}

/** A folder's zip is made afresh for each request, so it cannot be continued. */
async function canGoOn({ localFiles, entry, part }: Attempt): Promise<boolean> {
  const size = localFiles.sizeOf(part)
  if (entry.isDir || size === null || size > entry.size) return false
  // A part this short could be the start of an error page, so it is not continued.
  if (size < OPENING_BYTES) return false
  return !(await opensLikeErrorPage(localFiles, part))
}

async function holdsTheFile(attempt: Attempt): Promise<boolean> {
  const { localFiles, entry, part } = attempt
  if (entry.isDir) return hasZipEnd(localFiles, part)
  const size = localFiles.sizeOf(part)
  if (size === null || size < entry.size) return false
  // An error that came after the first byte was checked can happen to be as long as the file.
  const isSuspect =
    entry.size <= MAX_ERROR_PAGE_BYTES && (await opensLikeErrorPage(localFiles, part))
  return !isSuspect || reallyOpensLikeErrorPage(attempt)
}

/**
 * Unlike a download, this request shows the content type, which tells a real file from an error
 * page.
 */
function reallyOpensLikeErrorPage({ dsm, entry, signal }: Attempt): Promise<boolean> {
  return dsm.invoke('read', callFor(entry), async (invocation) => {
    const request = openingRequest(targetOf(invocation), OPENING_BYTES)
    const { headers, body } = await sendRequest(dsm.http, { ...request, signal })
    return /octet-stream/.test(headers['content-type'] ?? '') && readsLikeErrorPage(body)
  })
}

function callFor({ path }: FileEntry) {
  const params = { path: [path], mode: 'download' }
  return { api: 'SYNO.FileStation.Download', method: 'download', params } as const
}

/** A compressed reply would make sizes and offsets mean something else. */
function targetOf(invocation: Invocation): HttpTarget {
  const { url, headers } = queryTarget(invocation)
  return { url, headers: { ...headers, 'Accept-Encoding': 'identity' } }
}
