import { posix } from 'node:path'

import { format } from 'date-fns/format'
import { uniqBy } from 'es-toolkit'

import { fileStationApi } from '../endpoints'
import { pageOf } from '../files/listing'
import { findReadable, PathError, resolvePath } from '../files/paths'
import { checkWritableFolder, claimSpace, ensureFolder, wrapFailure } from '../files/writing'
import { readZip, type Member } from '../files/zip'
import { DsmError } from '../http/replies'
import { status, stop } from '../jobMethods'
import type { Call } from '../types'

export const extractApi = fileStationApi('Extract', 2, { start, status, stop, list })

async function start(call: Call): Promise<object> {
  const { nas, params } = call
  const { path, members } = await openArchive(call)
  const destination = resolvePath(nas, params.text('dest_folder_path'))
  wrapFailure(1400, () => checkWritableFolder(nas, destination))
  const isLocked = members?.some((member) => member.isLocked)
  if (isLocked && nas.switches.checksArchivePasswordFirst) throw new DsmError(1403)

  const subfolder = params.boolean('create_subfolder', false) ? posix.parse(path).name : ''
  const folderPath = posix.join(destination, subfolder)
  const steps = (members ?? []).map((member) => () => extractMember(call, member, folderPath))

  // It runs last, so a try with the wrong password leaves empty files behind.
  function checkOutcome(): void {
    if (!members) throw new PathError(1401, path)
    if (isLocked) throw new PathError(1403, path)
  }
  return nas.jobs.start(call, {
    steps: [...steps, checkOutcome],
    describe: ({ progress }) => ({
      dest_folder_path: destination,
      path,
      processing_path: path,
      progress,
    }),
  })
}

function extractMember({ nas, params }: Call, member: Member, folderPath: string): void {
  const keepsFolders = params.boolean('keep_dir', true)
  const target = posix.join(folderPath, keepsFolders ? member.path : posix.basename(member.path))
  if (!member.content) {
    if (keepsFolders) ensureFolder(nas, target)
    return
  }

  // A skip leaves no sign in the status.
  if (nas.files.exists(target) && !params.boolean('overwrite', false)) return
  if (nas.files.isFolder(target)) throw new PathError(414, target)
  ensureFolder(nas, posix.dirname(target))
  claimSpace(nas, target, member.content.size)
  nas.files.write(target, member.content)
}

/** One level of the archive: its top, or the folder that `item_id` names. */
async function list(call: Call): Promise<object> {
  const { members, modifiedMs } = await openArchive(call)
  if (!members) throw new DsmError(1401)

  const items = withImpliedFolders(members).map(({ path, content }, index) => ({
    is_dir: !content,
    item_id: index,
    mtime: format(modifiedMs, 'yyyy-MM-dd HH:mm:ss'),
    name: posix.basename(path),
    pack_size: content?.size ?? 0,
    path,
    size: content?.size ?? 0,
  }))
  const folder = items.find((item) => item.item_id === call.params.number('item_id', -1))
  const level = items.filter((item) => posix.dirname(item.path) === (folder?.path ?? '.'))
  const parentEntry = folder ? [{ is_dir: true, item_id: -1, name: '..', path: '..' }] : []
  const { total, page } = pageOf([...parentEntry, ...level], call.params)
  return { items: page, total }
}

/** A zip need not hold entries for its folders. */
function withImpliedFolders(members: Member[]): Member[] {
  const withParents = (member: Member): Member[] =>
    member.path.includes('/')
      ? [...withParents({ path: posix.dirname(member.path) }), member]
      : [member]
  return uniqBy(members.flatMap(withParents), (member) => member.path)
}

async function openArchive({ nas, params }: Call) {
  const path = resolvePath(nas, params.text('file_path'))
  const entry = findReadable(nas, path)
  const password = params.text('password', '') || undefined
  const members = entry.kind === 'file' ? await readZip(entry.content, password) : null
  return { path, members, modifiedMs: entry.modifiedMs }
}
