import { badListFile, type ListFile, MAX_LIST_FILE_BYTES, readListFile } from '@/lib/cloud/listFile'
import { UserFacingError } from '@/lib/errors'
import { findDuplicate, joinAddresses, listNewAddresses } from '@/lib/servers/duplicates'
import type { CoreDeps } from '@/stores/coreDeps'
import type { DuplicateAnswer, DuplicateQuestion } from '@/stores/servers/testAndSave'
import type { ImportReport, MergeReport, SyncedServer } from '@/types/cloud'
import type { Services } from '@/types/services'

import { mergeIn } from './mergeIn'

interface Questions {
  /** Asks whether to bring back the servers with these names, which were deleted. */
  askToRestore: (names: string[]) => Promise<boolean>
  /** Without an answer, the file's server is left out. */
  askAboutDuplicate: (question: DuplicateQuestion) => Promise<DuplicateAnswer | undefined>
}

/** Resolves to null if the user picks no file. */
export async function importServerList(
  deps: CoreDeps,
  questions: Questions,
): Promise<ImportReport | null> {
  const picked = await pickListFile(deps.services)
  if (!picked) return null
  const file = await offerToRestore(deps, picked, questions)

  const records: SyncedServer[] = []
  const duplicates: MergeReport['servers'] = []
  for (const record of file.records) {
    const duplicate = await offerDuplicate(deps, record, questions)
    if (duplicate) duplicates.push(duplicate)
    else records.push(record)
  }

  // Settings for a server that is left out would replace working ones with ones that lead nowhere.
  const isDefault = ({ id }: SyncedServer) => id === file.quickShare?.defaultServerId
  const isDefaultLeftOut = file.records.some(isDefault) && !records.some(isDefault)
  const quickShare = isDefaultLeftOut ? null : file.quickShare
  const report = await mergeIn(deps.servers, { records, quickShare })
  return { ...report, servers: [...report.servers, ...duplicates], problems: file.problems }
}

async function pickListFile({
  fileDialogs,
  localFiles,
  decodeText,
}: Services): Promise<ListFile | null> {
  const [picked] = await fileDialogs.pickDocuments({ multiple: false })
  if (!picked) return null
  if (picked.size > MAX_LIST_FILE_BYTES) {
    throw new UserFacingError('This file is over 1 MiB, which is too large for a server list.')
  }
  const bytes = await localFiles.readBytes(picked.uri, 0, MAX_LIST_FILE_BYTES).catch(() => {
    throw badListFile()
  })
  return readListFile(await decodeText(bytes, 'utf-8'))
}

/** A tombstone outranks any record with its id, so a deleted server comes back under a new one. */
async function offerToRestore(
  { services, servers }: CoreDeps,
  file: ListFile,
  { askToRestore }: Questions,
): Promise<ListFile> {
  const { records, quickShare } = file
  const own = servers.store.getState()
  const gone = records.filter(
    (record) =>
      own.records.some(({ id, deleted }) => deleted && id === record.id) &&
      !findDuplicate(record, own.servers, {}),
  )
  if (gone.length === 0 || !(await askToRestore(gone.map(({ name }) => name)))) return file

  const newIds = new Map<string | null, string>(gone.map(({ id }) => [id, services.createId()]))
  return {
    ...file,
    records: records.map((record) => ({ ...record, id: newIds.get(record.id) ?? record.id })),
    quickShare: quickShare && {
      ...quickShare,
      defaultServerId: newIds.get(quickShare.defaultServerId) ?? quickShare.defaultServerId,
    },
  }
}

/** Resolves to the report's line if a saved server stands in for this one. */
async function offerDuplicate(
  { servers }: CoreDeps,
  record: SyncedServer,
  { askAboutDuplicate }: Questions,
): Promise<MergeReport['servers'][number] | null> {
  const duplicate =
    !servers.find(record.id) && findDuplicate(record, servers.store.getState().servers, {})
  if (!duplicate) return null

  const joined = joinAddresses(duplicate, record)
  const hasNewAddress = listNewAddresses(duplicate, record).length > 0
  const answer = hasNewAddress ? await askAboutDuplicate({ duplicate, joined }) : undefined
  if (answer === 'separate') return null
  if (!answer || !joined) return { name: record.name, outcome: 'alreadySaved' }
  await servers.save(duplicate.id, joined)
  return { name: duplicate.name, outcome: 'updated' }
}
