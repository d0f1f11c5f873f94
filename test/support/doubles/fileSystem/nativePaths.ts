import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'

import { lookup } from 'mime-types'
import { Platform } from 'react-native'

/** What `java.net.URI` refuses in a path. */
const ILLEGAL_ON_ANDROID = /[[\]|^`{}"<> ]/

/** The phone's whole disk. A content URI stands for a file in it too. */
export const DISK = join(tmpdir(), `farbay-disk-${randomUUID()}`)

export function realPathOf(uri: string): string {
  if (Platform.OS === 'android' && ILLEGAL_ON_ANDROID.test(uri)) {
    throw new Error(`Illegal character in path: ${uri}`)
  }
  return join(DISK, decodeURIComponent(uri.replace(/^\w+:\/\//, '').split(/[?#]/)[0]))
}

export function codedError(code: string): Error {
  return Object.assign(new Error(code), { code })
}

const statsOf = (uri: string) => fs.statSync(realPathOf(uri), { throwIfNoEntry: false })

class NativePath {
  uri: string

  constructor(uri: string) {
    this.uri = uri
  }

  validatePath() {
    if (Platform.OS === 'ios' && !this.uri.startsWith('file:')) throw new Error('Not a file URL')
  }

  delete() {
    fs.rmSync(realPathOf(this.uri), { recursive: true })
  }
}

export class NativeDirectory extends NativePath {
  constructor(uri: string) {
    super(uri.endsWith('/') ? uri : `${uri}/`)
  }

  get exists() {
    return statsOf(this.uri)?.isDirectory() ?? false
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return
    if (this.exists) throw codedError('ERR_UNABLE_TO_CREATE')
    fs.mkdirSync(realPathOf(this.uri), { recursive: intermediates })
  }

  listAsRecords() {
    return fs.readdirSync(realPathOf(this.uri), { withFileTypes: true }).map((item) => ({
      isDirectory: item.isDirectory(),
      uri: this.uri + encodeURIComponent(item.name),
    }))
  }
}

export class NativeFile extends NativePath {
  get exists() {
    return statsOf(this.uri)?.isFile() ?? false
  }

  get size() {
    return statsOf(this.uri)?.size ?? null
  }

  get lastModified() {
    return statsOf(this.uri)?.mtime.getTime() ?? null
  }

  async text() {
    return fs.readFileSync(realPathOf(this.uri), 'utf8')
  }

  get type() {
    return lookup(this.uri) || null
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(realPathOf(this.uri), content)
  }

  open(mode: string) {
    const bytes = fs.readFileSync(realPathOf(this.uri))
    const handle = {
      offset: 0,
      readBytes(length: number) {
        const chunk = new Uint8Array(bytes.subarray(handle.offset, handle.offset + length))
        handle.offset += chunk.length
        return chunk
      },
      writeBytes: (chunk: Uint8Array) => {
        if (mode !== 'wa') throw new Error('The file was not opened for appending')
        fs.appendFileSync(realPathOf(this.uri), chunk)
      },
      close() {},
    }
    return handle
  }

  async copy(destination: NativePath) {
    fs.copyFileSync(realPathOf(this.uri), realPathOf(this.freeUriAt(destination)))
  }

  async move(destination: NativePath, { overwrite = false } = {}) {
    if (overwrite) fs.rmSync(realPathOf(destination.uri), { force: true })
    const uri = this.freeUriAt(destination)
    fs.renameSync(realPathOf(this.uri), realPathOf(uri))
    this.uri = uri
  }

  private freeUriAt({ uri }: NativePath) {
    const target = uri.endsWith('/') ? uri + basename(this.uri) : uri
    if (statsOf(target)) throw codedError('ERR_DESTINATION_ALREADY_EXISTS')
    return target
  }
}
