import type { RequestMatch } from '../../dev/nas/faults'

export const UPLOAD: RequestMatch = { api: 'FileStation.Upload' }

/** The request that carries the file, as opposed to those that ask for its first bytes. */
export const DOWNLOAD = {
  api: 'FileStation.Download',
  when: ({ headers }) => !headers.range || headers.range.endsWith('-'),
} satisfies RequestMatch

/** What DSM answers to a session that has ended. */
export const DEAD_SESSION_REPLY = '{"error":{"code":119},"success":false}'
