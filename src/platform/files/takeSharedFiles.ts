import { attempt, compact } from 'es-toolkit'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import * as v from 'valibot'

import { nameOf, parentOf } from '@/lib/files/paths'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { IncomingFiles } from '@/types/incomingShares'
import type { PickedFile } from '@/types/localFiles'

import { fileToRead, fileToWrite } from './fileUris'

const iosFileSchema = v.object({
  path: v.pipe(v.string(), v.startsWith('file://')),
  fileName: v.string(),
  thumbnail: v.nullish(v.string()),
})

const androidFileSchema = v.object({
  contentUri: v.string(),
  fileName: v.string(),
  fileSize: v.nullish(v.string()),
  filePath: v.nullish(v.string()),
})

// The extension first saves a picture that came without a file under such a name.
const SAVED_PICTURE = /^screenshot_[\w-]+\.png$/

/** Reads the `files` of expo-share-intent. Its own parser prefers a path that may be unreadable. */
export async function takeSharedFiles(items: unknown[]): Promise<IncomingFiles> {
  // On Android a single file is followed by a stray pair.
  const offered = items.filter((item) => v.is(v.object({}), item) && !Array.isArray(item))
  const files = compact(await Promise.all(offered.map((item) => take(item).catch(() => null))))
  // iOS hands over an empty list when its copy has failed.
  return { files, lostCount: Math.max(offered.length, 1) - files.length }
}

async function take(item: unknown): Promise<PickedFile | null> {
  if (v.is(iosFileSchema, item)) return moveOutOfAppGroup(item)
  if (!v.is(androidFileSchema, item)) return null
  const { contentUri: uri, fileName: name, fileSize, filePath } = item
  if (filePath) removeCachedCopy(filePath)
  return isFromAnotherApp(uri) ? { uri, name, size: Number(fileSize) || 0, mtime: 0 } : null
}

async function moveOutOfAppGroup(item: v.InferOutput<typeof iosFileSchema>): Promise<PickedFile> {
  const { path, fileName: name, thumbnail } = item
  const uri = `${SCRATCH_FOLDER}/${randomUUID()}`
  await new File(path).move(fileToWrite(uri))
  // Nothing else ever empties the app group.
  if (thumbnail) attempt(() => new File(thumbnail).delete())
  if (SAVED_PICTURE.test(name)) attempt(() => new File(`${parentOf(path)}/${name}`).delete())
  const { size, lastModified } = fileToRead(uri)
  return { uri, name, size, mtime: lastModified ?? 0 }
}

/** The library copies a file into the cache by its name, so namesakes overwrite each other there. */
function removeCachedCopy(filePath: string): void {
  const isInCache = `file://${parentOf(filePath)}/` === Paths.cache.uri
  if (isInCache) attempt(() => fileToRead(`cache/${nameOf(filePath)}`).delete())
}

/** Any app can name a `file:` URI or this app's own provider, and so one of its private files. */
function isFromAnotherApp(uri: string): boolean {
  const provider = /^content:\/\/(?:\d+@)?([\w.-]+)\//.exec(uri)?.[1]
  return !!provider && !provider.startsWith(`${Constants.expoConfig?.android?.package}.`)
}
