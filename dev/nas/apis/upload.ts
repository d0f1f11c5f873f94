import { onEveryProfile } from '../endpoints'
import { resolvePath } from '../files/paths'
import { checkWritableFolder, childPath, claimSpace, ensureFolder } from '../files/writing'
import { DsmError } from '../http/replies'
import type { Api, Call } from '../types'

/** A smaller time was probably sent in seconds: in milliseconds it would be before 1973. */
const EARLIEST_LIKELY_MS = 1e11

export const uploadApi: Api = {
  name: 'SYNO.FileStation.Upload',
  endpoints: onEveryProfile('entry.cgi', 2, 3),
  format: 'json',
  methods: { upload },
}

function upload(call: Call): object {
  const { nas, params, request } = call
  if (!request.headers['content-length'] || request.parts.length === 0) throw new DsmError(1800)
  const file = request.parts.find((part) => part.filename !== undefined)
  if (!file?.filename) throw new DsmError(1802)
  flagUnsafeForm(call)

  const folderPath = resolvePath(nas, params.text('path'))
  if (params.boolean('create_parents')) ensureFolder(nas, folderPath)
  checkWritableFolder(nas, folderPath)

  const path = childPath(folderPath, file.filename)
  if (nas.files.exists(path) && !shouldReplace(call)) {
    return { blSkip: true, file: file.filename, progress: 1 }
  }
  if (nas.files.isFolder(path)) throw new DsmError(414)

  claimSpace(nas, path, file.bytes.length)
  nas.files.write(path, file.bytes, { modifiedMs: params.number('mtime', nas.clock.now()) })
  return { blSkip: false, file: file.filename, pid: process.pid, progress: 1 }
}

function shouldReplace({ nas, params, version }: Call): boolean {
  if (!params.has('overwrite')) throw new DsmError(nas.profile === '7.2' ? 414 : 1805)
  if (version === 2) return params.boolean('overwrite')
  return params.oneOf('overwrite', ['overwrite', 'skip']) === 'overwrite'
}

function flagUnsafeForm({ nas, params, request }: Call): void {
  const { headers, parts, raw } = request
  const flag = (problem: string) => nas.flag(`An upload has ${problem}`)
  const fileIndex = parts.findIndex((part) => part.filename !== undefined)
  const textHeaders = parts.slice(0, fileIndex).map((part) => part.headers)
  const modifiedMs = params.number('mtime', 0)

  if (fileIndex < parts.length - 1) flag('a part after the file')
  if (headers['content-type']?.includes('"')) flag('a quoted boundary')
  if (raw.path?.startsWith('"')) flag('a quoted path')
  if (textHeaders.some((header) => header['content-type'] ?? header['content-transfer-encoding'])) {
    flag('a type or an encoding on a text part')
  }
  if (modifiedMs > 0 && modifiedMs < EARLIEST_LIKELY_MS) flag('an mtime in seconds')
}
