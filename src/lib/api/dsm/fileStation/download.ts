import pLimit from 'p-limit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { type Invocation, queryTarget } from '@/lib/api/dsm/core/encode'
import { cancelledError, throwInvalidInput } from '@/lib/api/nasError'
import { fetchFile } from '@/lib/api/sendFileRequest'
import { sendRequest } from '@/lib/api/sendRequest'
import { appError } from '@/lib/errorCodes'
import { parentOf, segmentsOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import {
  hasZipEnd,
  OPENING_BYTES,
  opensLikeErrorPage,
  readsLikeErrorPage,
} from '@/lib/transfers/fileChecks'
import { assertFreeSpace } from '@/lib/transfers/limits'
import { LARGE_BYTES } from '@/lib/transfers/transfer'
import type { Clock } from '@/types/device'
import type { FileEntry } from '@/types/files'
import type { HttpTarget } from '@/types/http'
import type { FileServices, LocalPath } from '@/types/localFiles'
import type { DownloadOptions, DownloadResult, TransferCalls } from '@/types/transfers'

import { createDownloadBatch, type DownloadBatch } from './downloadBatch'
import { checkFirstByte, findEntry, openingRequest } from './firstByte'

const MAX_TRIES = 3
const MAX_ERROR_PAGE_BYTES = 1024 * 1024

type Phone = Pick<FileServices, 'localFiles' | 'fileTransport'>

type Version = Parameters<typeof versionOf>[0]

interface Download extends Phone, DownloadOptions {
  dsm: Dsm
  path: string
  destination: LocalPath
}

/** One try at one version of a file. */
interface Attempt extends Download {
  entry: Version
  part: LocalPath
}

export function createDownloader(
  dsm: Dsm,
  services: Phone & { clock: Clock },
): TransferCalls['download'] {
  const { localFiles, fileTransport, clock } = services
  const batch = createDownloadBatch(dsm, clock)
  // The caller has moved on to other files, so a batch that is out of date must not crowd them.
  const oneAtATime = pLimit(1)

  async function downloadInBatch(download: Download, listed: Version): Promise<DownloadResult> {
    const attempt = attemptAt(download, listed)
    const now = await batch.fetchAndLookUp({ ...listed, path: download.path }, async () => {
      await fetchPart(attempt, batch)
      download.onFetched?.()
      return keepIfWhole(attempt)
    })
    if (!now || !isUnchanged(attempt, now)) return oneAtATime(downloadAlone, download)
    await moveToDestination(attempt)
    return { wasChanging: false }
  }

  return async (path, destination, { listed, ...options } = {}) => {
    assertDownloadable(path)
    const download = { ...options, dsm, localFiles, fileTransport, path, destination }
    const isSmall = listed && listed.size <= LARGE_BYTES
    return isSmall ? downloadInBatch(download, listed) : downloadAlone(download)
  }
}

async function downloadAlone(download: Download): Promise<DownloadResult> {
  const { dsm, localFiles, path, destination } = download
  let now = await findEntry(dsm, path)

  for (let tries = 0; tries < MAX_TRIES; tries += 1) {
    const attempt = attemptAt(download, now)
    const wasContinued = await fetchPart(attempt)
    const isWhole = await keepIfWhole(attempt)
    now = await findEntry(dsm, path)
    // A file that has changed once may just have been saved, so it gets a second try.
    const wasChanging = tries > 0 && !wasContinued && hasGrown(attempt, now)
    if (isWhole && (wasChanging || isUnchanged(attempt, now))) {
      await moveToDestination(attempt)
      return { wasChanging }
    }
  }
  localFiles.remove(`${destination}.parts`)
  throw appError('fileKeepsChanging')
}

/** The part is named after the version that it holds, so that two versions can never be joined. */
function attemptAt(download: Download, entry: Version): Attempt {
  return { ...download, entry, part: `${download.destination}.parts/${versionOf(entry)}` }
}

async function moveToDestination({
  localFiles,
  part,
  destination,
  signal,
}: Attempt): Promise<void> {
  if (signal?.aborted) throw cancelledError()
  await localFiles.move(part, destination)
}

async function keepIfWhole(attempt: Attempt): Promise<boolean> {
  const isWhole = await holdsTheFile(attempt)
  if (!isWhole) attempt.localFiles.remove(attempt.part)
  return isWhole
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
function fetchPart(attempt: Attempt, batch?: DownloadBatch): Promise<boolean> {
  const { dsm, localFiles, fileTransport, path, entry, part, signal, onProgress } = attempt
  return dsm.invoke('read', callFor(path), async (invocation) => {
    const target = targetOf(invocation)
    async function probe(): Promise<void> {
      const answer = await checkFirstByte(dsm, path, target, signal)
      if (answer === 'errorPage') throw appError('errorPage')
    }
    await (batch ? batch.probeOnce(probe) : probe())

    if (!(await canGoOn(attempt))) localFiles.remove(parentOf(part))
    const bytesKept = localFiles.sizeOf(part)
    if (bytesKept === entry.size) return true
    await assertFreeSpace(localFiles, entry.size - (bytesKept ?? 0))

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
      await assertFreeSpace(localFiles, 0)
      // The same goes for a file that is missing, which another file's probe could not show.
      if (batch) await probe()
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
function reallyOpensLikeErrorPage({ dsm, path, signal }: Attempt): Promise<boolean> {
  return dsm.invoke('read', callFor(path), async (invocation) => {
    const request = openingRequest(targetOf(invocation), OPENING_BYTES)
    const { headers, body } = await sendRequest(dsm.http, { ...request, signal })
    return /octet-stream/.test(headers['content-type'] ?? '') && readsLikeErrorPage(body)
  })
}

function callFor(path: string) {
  const params = { path: [path], mode: 'download' }
  return { api: 'SYNO.FileStation.Download', method: 'download', params } as const
}

/** A compressed reply would make sizes and offsets mean something else. */
function targetOf(invocation: Invocation): HttpTarget {
  const { url, headers } = queryTarget(invocation)
  return { url, headers: { ...headers, 'Accept-Encoding': 'identity' } }
}
