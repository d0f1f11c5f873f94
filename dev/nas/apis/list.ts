import { posix } from 'node:path'

import { fileStationApi } from '../endpoints'
import { describeEntry } from '../files/describeEntry'
import type { Entry, FolderEntry } from '../files/fileTree'
import { nameMatcher, pageOf, sortEntries } from '../files/listing'
import { resolvePath, resolvePaths } from '../files/paths'
import type { Params } from '../http/params'
import { DsmError, htmlReply } from '../http/replies'
import type { Answer, Call } from '../types'

export const listApi = fileStationApi('List', 2, { list_share: listShares, list, getinfo: getInfo })

function listShares(call: Call): Answer {
  const { nas, params } = call
  const shown = params.boolean('onlywritable', false) ? ['write'] : ['write', 'read']
  const all = sortEntries([...nas.files.folder('/').children.values()], params)
  const visible = all.filter(({ name }) => shown.includes(nas.files.accessTo(`/${name}`)))
  const { offset, total, page } = pageOf(visible, params)
  const shares = page.map((entry) => describeEntry(call, { path: `/${entry.name}`, entry }))
  return { offset, shares, total }
}

function list(call: Call): Answer {
  const { nas, params, request } = call
  // A pattern that reads as a number crashes DSM's handler.
  if (typeof request.params.pattern === 'number') return htmlReply(502)

  const path = resolvePath(nas, params.text('folder_path'))
  if (path === '/') {
    nas.flag('The root was listed with list instead of list_share')
    throw new DsmError(401)
  }
  if (!nas.files.isFolder(path)) throw new DsmError(408)
  if (!nas.files.isReadable(path)) throw new DsmError(407)

  const entries = withPattern(sortedListing(nas.files.folder(path), params), params)
  const { offset, total, page } = pageOf(entries, params)
  const files = page.map((entry) => describeEntry(call, { path: `${path}/${entry.name}`, entry }))
  return { files, offset, total }
}

function getInfo(call: Call): Answer {
  const { nas } = call
  const files = resolvePaths(call, 'path').map((path) => {
    const parent = posix.dirname(path)
    if (!nas.files.isReadable(parent)) return { code: 407, path }
    const entry = nas.files.find(path)
    if (entry) return describeEntry(call, { path, entry })
    return { code: nas.files.find(parent)?.kind === 'file' ? 401 : 408, path }
  })
  return { files }
}

function sortedListing(folder: FolderEntry, params: Params): Entry[] {
  const fileType = params.oneOf('filetype', ['all', 'dir', 'file'])
  const key = [
    fileType,
    params.text('sort_by', 'name'),
    params.text('sort_direction', 'asc'),
  ].join()
  const cached = folder.listings.get(key)
  if (cached) return cached

  const leftOut = { all: undefined, dir: 'file', file: 'folder' }[fileType]
  const entries = [...folder.children.values()].filter((entry) => entry.kind !== leftOut)
  const listing = sortEntries(entries, params)
  folder.listings.set(key, listing)
  return listing
}

function withPattern(entries: Entry[], params: Params): Entry[] {
  const pattern = params.text('pattern', '')
  if (!pattern) return entries
  const isMatch = nameMatcher(pattern)
  return entries.filter((entry) => isMatch(entry.name))
}
