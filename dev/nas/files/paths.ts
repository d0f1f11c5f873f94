import { DsmError } from '../http/replies'
import type { NasState } from '../state'
import type { Call } from '../types'
import type { Entry } from './fileTree'

/** A failure of one path. Some APIs send it bare, and others inside an error of their own. */
export class PathError extends DsmError {
  readonly path: string

  constructor(code: number, path: string) {
    super(code)
    this.path = path
  }
}

/** Reads a path from a request the way DSM does, and gives its spelling in the file tree. */
export function resolvePath(nas: NasState, sent: string): string {
  const [path] = sent.split('\0')
  if (path !== sent) nas.flag(`A path holds NUL, where DSM cuts it: ${JSON.stringify(sent)}`)

  const [beforeRoot, shareName = '', ...below] = path.replace(/\/$/, '').split('/')
  if ([shareName, ...below].some((name) => name === '.' || name === '..')) {
    throw new PathError(418, path)
  }
  if (!path || beforeRoot || path.includes('//')) throw new PathError(408, path)
  return ['', findShare(nas, shareName), ...below].join('/')
}

export function resolvePaths({ nas, params }: Call, parameter: string): string[] {
  const paths = params.list(parameter)
  if (paths.length === 0) throw new DsmError(400)
  return paths.map((path) => resolvePath(nas, path))
}

/** Shared folders match in any letter case, except `home`. */
function findShare(nas: NasState, sent: string): string {
  const isMatch = (name: string) => name !== 'home' && name.toLowerCase() === sent.toLowerCase()
  return nas.files.names('/').find(isMatch) ?? sent
}

export function findReadable({ files }: NasState, path: string): Entry {
  const entry = files.find(path)
  if (!entry) throw new PathError(408, path)
  if (!files.isReadable(path)) throw new PathError(407, path)
  return entry
}
