import { compact } from 'es-toolkit'

import type { FileEntry } from '@/types/files'
import type { NasClient } from '@/types/nasClient'

import { notFoundError } from './fileErrors'
import { findFreePath, splitName } from './freeName'
import { childPath, nameOf, parentOf } from './paths'

export type ArchiveClient = Pick<NasClient, 'lookUp' | 'listArchive' | 'createFolder'>

export interface ArchivePreview {
  /** What extracting would put at the top of the folder. Null if the archive cannot be listed. */
  targets: string[] | null
  /** Those of them that are there already. */
  clashes: FileEntry[]
}

/** A free path beside the item, for a zip that is named after it. */
export async function findZipPath(client: ArchiveClient, path: string): Promise<string> {
  const [item] = await client.lookUp([path])
  if (!item) throw notFoundError()
  const [stem] = splitName(item.name, item)
  return findFreePath(client, parentOf(path), `${stem}.zip`)
}

export async function previewArchive(
  client: ArchiveClient,
  archive: string,
  folder: string,
  password?: string,
): Promise<ArchivePreview> {
  const names = await client.listArchive(archive, password)
  const targets = names?.map((name) => childPath(folder, name)) ?? null
  return { targets, clashes: compact(await client.lookUp(targets ?? [])) }
}

export function folderNameFor(archive: string): string {
  const [stem] = splitName(nameOf(archive))
  return stem
}

/** Makes a new, empty folder, numbered if the name is taken, and resolves to its path. */
async function createFreeFolder(
  client: ArchiveClient,
  parent: string,
  name: string,
): Promise<string> {
  const path = await findFreePath(client, parent, name, { isDir: true })
  return client.createFolder(parent, nameOf(path))
}

/** Where an archive goes when nobody can be asked. Nothing there is replaced or skipped. */
export async function findExtractFolder(
  client: ArchiveClient,
  archive: string,
  password?: string,
): Promise<string> {
  const folder = parentOf(archive)
  const { clashes } = await previewArchive(client, archive, folder, password)
  return clashes.length === 0 ? folder : createFreeFolder(client, folder, folderNameFor(archive))
}
