import { hasKind, isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import type { FileEntry } from '@/types/files'
import type { PlaybackFailure } from '@/types/media'

const USE_ANOTHER_APP = 'Download it to play it in another app.'

export const CANNOT_DECODE: PlaybackFailure = {
  cause: 'format',
  title: 'This device cannot play this video',
  hint: `Its codec is not supported, or the file is damaged. ${USE_ANOTHER_APP}`,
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

/** What is known to be wrong before the NAS is asked for anything. */
export function foreseeFailure(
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
  if (hasKind(error, 'certificateInvalid', 'certificateChanged')) {
    return { cause: 'certificate', title: "The server's certificate is not trusted", hint }
  }
  if (isConnectionError(error)) {
    return { cause: 'network', title: 'The server cannot be reached', hint }
  }
  const cause = hasKind(error, 'noPermission') ? 'noPermission' : 'other'
  return { cause, title: 'Could not play this video', hint }
}
