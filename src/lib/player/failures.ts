import { hasKind, isCertificateError, isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import type { FileEntry } from '@/types/files'
import type { PlaybackFailure } from '@/types/player'

const USE_ANOTHER_APP = 'Download it to play it in another app.'

export const CANNOT_DECODE: PlaybackFailure = {
  cause: 'format',
  title: 'This device cannot play this video',
  hint: `Its codec is not supported, or the file is damaged. ${USE_ANOTHER_APP}`,
}

export const NEEDS_COOKIE: PlaybackFailure = {
  cause: 'format',
  title: 'This video cannot stream over this connection',
  hint: 'The player for its format cannot send the cookie that this address asks for. Download it instead.',
}

export const TOO_SLOW: PlaybackFailure = {
  cause: 'network',
  title: 'The connection is too slow for this video',
  hint: 'Try again on a faster network, or download it and watch it later.',
}

export const KEEPS_BREAKING: PlaybackFailure = {
  cause: 'network',
  title: 'The connection keeps breaking',
  hint: 'Try again on a steadier network, or download the video.',
}

/** The video containers that each phone's own player cannot open, whatever they hold. */
export const UNPLAYABLE_FORMATS = {
  ios: ['mkv', 'webm', 'avi', 'wmv', 'flv'],
  android: ['wmv'],
}

// A failure this close to the one before is the same failure.
const SAME_PLACE_SECONDS = 2

const RELOADS_OF_SAME_ADDRESS = 1
const RELOADS_OF_NEW_ADDRESSES = 2

/** Answers whether a stream that broke at that second is worth loading again, and counts it. */
type MayReload = (position: number, hasNewAddress: boolean) => boolean

/** What is known to be wrong before the NAS is asked for anything. */
export function failureBeforeLoading(
  { ext, size }: FileEntry,
  unplayableFormats: string[],
): PlaybackFailure | null {
  if (size === 0) {
    return { cause: 'empty', title: 'This file is empty', hint: 'There is nothing to play.' }
  }
  if (unplayableFormats.includes(ext)) {
    const title = `This device cannot play ${ext.toUpperCase()} files`
    return { cause: 'format', title, hint: USE_ANOTHER_APP }
  }
  return null
}

/** Words the reason why the NAS gave no stream. */
export function failureOf(error: unknown): PlaybackFailure {
  const hint = describeError(error)
  if (isCertificateError(error)) {
    return { cause: 'certificate', title: "The server's certificate is not trusted", hint }
  }
  if (isConnectionError(error)) {
    return { cause: 'network', title: 'The server cannot be reached', hint }
  }
  const title = 'Could not play this video'
  if (hasKind(error, 'notFound')) return { cause: 'missing', title, hint }
  const cause = hasKind(error, 'noPermission') ? 'noPermission' : 'other'
  return { cause, title, hint }
}

/**
 * A player's error does not say what went wrong. A dropped connection is cured by one reload, and a
 * new session or route earns a second. A video that still stops at the same place is itself at fault.
 */
export function createReloadBudget(): MayReload {
  let failedAt = 0
  let reloads = 0
  return (position, hasNewAddress) => {
    if (Math.abs(position - failedAt) > SAME_PLACE_SECONDS) reloads = 0
    failedAt = position
    reloads += 1
    return reloads <= (hasNewAddress ? RELOADS_OF_NEW_ADDRESSES : RELOADS_OF_SAME_ADDRESS)
  }
}
