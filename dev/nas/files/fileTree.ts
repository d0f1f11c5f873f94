import { posix } from 'node:path'

import { readAll, toContent, virtualContent, type Content } from './content'

export const RECYCLE_BIN = '#recycle'

/** What the ACL lets every account do. It holds for all that is below an entry too. */
export type Access = 'write' | 'read' | 'none'

interface BaseEntry {
  name: string
  modifiedMs: number
  /** The same as `modifiedMs` unless given. */
  createdMs?: number
  access?: Access
}

export interface FileEntry extends BaseEntry {
  kind: 'file'
  content: Content
  thumbnail?: Buffer
}

export interface FolderEntry extends BaseEntry {
  kind: 'folder'
  children: Map<string, Entry>
  /** Sorted listings, kept until the folder changes. */
  listings: Map<string, Entry[]>
  hasRecycleBin?: boolean
  /** The number of a shared folder's volume, which is 1 unless given. */
  volume?: number
}

export type Entry = FileEntry | FolderEntry

export interface Located {
  path: string
  entry: Entry
}

export function segmentsOf(path: string): string[] {
  return path.split('/').filter(Boolean)
}

/** The NAS's disk. It checks no rights, so a test can arrange anything. */
export class FileTree {
  private readonly root: FolderEntry
  private readonly now: () => number

  constructor(now: () => number) {
    this.now = now
    this.root = this.newFolder()
  }

  find(path: string): Entry | undefined {
    let entry: Entry | undefined = this.root
    for (const name of segmentsOf(path)) {
      entry = entry?.kind === 'folder' ? entry.children.get(name) : undefined
    }
    return entry
  }

  exists(path: string): boolean {
    return this.find(path) !== undefined
  }

  isFolder(path: string): boolean {
    return this.find(path)?.kind === 'folder'
  }

  folder(path: string): FolderEntry {
    const entry = this.find(path)
    if (entry?.kind !== 'folder') throw new Error(`${path} is not a folder on the fake NAS`)
    return entry
  }

  read(path: string): Buffer {
    const entry = this.find(path)
    if (entry?.kind !== 'file') throw new Error(`${path} is not a file on the fake NAS`)
    return readAll(entry.content)
  }

  readText(path: string): string {
    return this.read(path).toString()
  }

  /** Sorted by code unit. */
  names(folderPath: string): string[] {
    return [...this.folder(folderPath).children.keys()].sort()
  }

  /** The entry and everything below it, parents first. Empty for a missing path. */
  walk(path: string, entry = this.find(path)): Located[] {
    if (!entry) return []
    const children = entry.kind === 'folder' ? [...entry.children.values()] : []
    const below = children.flatMap((child) => this.walk(posix.join(path, child.name), child))
    return [{ path, entry }, ...below]
  }

  /** Makes missing parents too. A folder directly under `/` is a shared folder. */
  makeFolder(path: string): FolderEntry {
    if (!this.exists(path)) this.put(path, this.newFolder())
    return this.folder(path)
  }

  /** Makes missing parents, and replaces what was there. */
  write(
    path: string,
    content: string | Uint8Array | Content = '',
    details: Partial<Pick<FileEntry, 'modifiedMs' | 'thumbnail'>> = {},
  ): void {
    const file = { name: '', modifiedMs: this.now(), content: toContent(content), ...details }
    this.put(path, { kind: 'file', ...file })
  }

  /** Adds many small files quickly. Sizes and dates grow with the index. */
  fill(folderPath: string, count: number, nameAt: (index: number) => string = numberedName): void {
    const folder = this.makeFolder(folderPath)
    const firstMs = this.now() - count * 1000
    for (let index = 0; index < count; index += 1) {
      const name = nameAt(index)
      const content = virtualContent(index + 1)
      folder.children.set(name, { kind: 'file', name, content, modifiedMs: firstMs + index * 1000 })
    }
    this.touch(folderPath)
  }

  /** Stores the entry under the path's last segment, whatever its name was. */
  put(path: string, entry: Entry): void {
    const { dir: parent, base: name } = posix.parse(path)
    this.makeFolder(parent).children.set(name, { ...entry, name })
    this.touch(parent)
  }

  remove(path: string): void {
    if (!this.exists(path)) return
    const { dir: parent, base: name } = posix.parse(path)
    this.folder(parent).children.delete(name)
    this.touch(parent)
  }

  enableRecycleBin(sharePath: string): void {
    this.folder(sharePath).hasRecycleBin = true
    this.makeFolder(`${sharePath}/${RECYCLE_BIN}`)
  }

  setAccess(path: string, access: Access): void {
    const entry = this.find(path)
    if (!entry) throw new Error(`${path} is not on the fake NAS`)
    entry.access = access
  }

  accessTo(path: string): Access {
    if (segmentsOf(path).length === 0) return 'read'
    const inherited = segmentsOf(path).length === 1 ? 'write' : this.accessTo(posix.dirname(path))
    return this.find(path)?.access ?? inherited
  }

  isReadable(path: string): boolean {
    return this.accessTo(path) !== 'none'
  }

  private newFolder(): FolderEntry {
    const modifiedMs = this.now()
    return { kind: 'folder', name: '', modifiedMs, children: new Map(), listings: new Map() }
  }

  /** The folder's new date can reorder its parent's listings too. */
  private touch(folderPath: string): void {
    const folder = this.folder(folderPath)
    folder.modifiedMs = this.now()
    folder.listings.clear()
    this.folder(posix.dirname(folderPath)).listings.clear()
  }
}

function numberedName(index: number): string {
  return `file-${String(index).padStart(6, '0')}.txt`
}
