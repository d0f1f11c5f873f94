import { posix } from 'node:path'

import { uniqBy } from 'es-toolkit'

import { fileStationApi } from '../endpoints'
import { findReadable, PathError, resolvePath, resolvePaths } from '../files/paths'
import { checkWritableFolder, childPath, claimSpace } from '../files/writing'
import { membersOf, readZip, writeZip, type Member } from '../files/zip'
import { DsmError } from '../http/replies'
import { status, stop } from '../jobMethods'
import type { Call } from '../types'

export const compressApi = fileStationApi('Compress', 3, { start, status, stop })

async function start(call: Call): Promise<object> {
  const { nas, params, session } = call
  if (nas.profile === '7.2' && session.loginVersion < 7) throw new DsmError(105)

  const sources = resolvePaths(call, 'path')
  const target = resolvePath(nas, params.text('dest_file_path'))
  if (nas.files.exists(target)) nas.flag(`Compress changed ${target}, which already existed`)

  const members = [...membersOf(nas.files, sources), ...(await membersToKeep(call, target))]
  const password = params.text('password', '') || undefined
  const zip = await writeZip(
    uniqBy(members, (member) => member.path),
    password,
  )

  function saveZip(): void {
    const { dir: folderPath, base: name } = posix.parse(target)
    sources.forEach((source) => findReadable(nas, source))
    checkWritableFolder(nas, folderPath)
    if (!zip) throw new PathError(1300, target)
    claimSpace(nas, target, zip.size)
    nas.files.write(childPath(folderPath, name), zip)
  }
  return nas.jobs.start(call, { steps: [saveZip], describe: () => ({ dest_file_path: target }) })
}

/** Every mode but `replace` merges into an archive that is already there. */
async function membersToKeep({ nas, params }: Call, target: string): Promise<Member[]> {
  const existing = nas.files.find(target)
  if (existing?.kind !== 'file' || params.text('mode', 'add') === 'replace') return []
  return (await readZip(existing.content)) ?? []
}
