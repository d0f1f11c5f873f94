import { compact, omit, sumBy, uniq } from 'es-toolkit'
import * as v from 'valibot'

import { errorCodeSchema } from '@/lib/errorCodes'
import { parentOf } from '@/lib/files/paths'
import type { Items, Job, JobChange, JobItems, Step } from '@/types/jobs'

/** Android cannot read back a larger value. */
export const MAX_STORED_BYTES = 2_000_000

// A character takes up to three bytes.
const MAX_STORED_PATH_CHARACTERS = 400_000
const MAX_FOLDER_CHARACTERS = 2000

const paths = v.array(v.string())
const items = { paths, count: v.number() }

const step = {
  ...items,
  targets: paths,
  stage: v.picklist(['unsent', 'sent', 'answered']),
  nasJobId: v.nullable(v.string()),
  purpose: v.optional(
    v.object({ item: v.string(), role: v.picklist(['first', 'later', 'cleanup']) }),
  ),
  items: v.optional(paths),
  versions: v.optional(v.array(v.nullable(v.string()))),
  folders: v.optional(v.object({ paths, targets: paths })),
}

const stepSchema = v.variant('kind', [
  v.object({
    ...step,
    kind: v.picklist(['copy', 'move', 'delete', 'compress', 'extract']),
    destination: v.optional(v.string()),
    makesDestination: v.optional(v.boolean()),
    overwrite: v.boolean(),
    replacedVersions: v.optional(v.array(v.string())),
    needsPassword: v.optional(v.boolean()),
    repeatsLeft: v.optional(v.number()),
    onlyIfEmpty: v.optional(v.boolean()),
  }),
  v.object({ ...step, kind: v.literal('rename'), ignoresCancel: v.optional(v.boolean()) }),
  v.object({ ...step, kind: v.literal('putBack') }),
  v.object({ ...step, kind: v.literal('removeIfEmpty') }),
  v.object({
    ...step,
    kind: v.literal('moveContent'),
    destination: v.string(),
    replaceable: v.record(v.string(), v.string()),
    merges: v.boolean(),
  }),
  v.object({
    ...step,
    kind: v.literal('removeFolder'),
    nameIfKept: v.string(),
    holdsSkipped: v.boolean(),
  }),
])

export const actionSchema = v.picklist([
  'copy',
  'move',
  'delete',
  'compress',
  'extract',
  'restore',
  'rename',
  'tidy',
  'undo',
])
export const statusSchema = v.picklist([
  'done',
  'partial',
  'skipped',
  'failed',
  'cancelled',
  'unknown',
])

const resultSchema = v.object({
  ...items,
  status: statusSchema,
  error: v.optional(errorCodeSchema),
})

const noteSchema = v.variant('kind', [
  v.object({ kind: v.literal('keptExisting') }),
  v.object({ kind: v.literal('leftHalfWay'), path: v.string() }),
  v.object({ kind: v.literal('notUndone'), count: v.number() }),
  v.object({
    kind: v.picklist(['emptyFilesLeft', 'restIsIn', 'folderLeft', 'ownFolder']),
    folder: v.string(),
  }),
])

export const moveSchema = v.object({ source: v.string(), target: v.string(), version: v.string() })

export const storedJobsSchema = v.array(
  v.object({
    id: v.string(),
    serverId: v.string(),
    action: actionSchema,
    undoes: v.optional(v.string()),
    destination: v.nullable(v.string()),
    notes: v.optional(v.array(noteSchema)),
    newFolders: v.optional(paths),
    steps: v.array(stepSchema),
    results: v.array(resultSchema),
    stepProgress: v.number(),
    isCancelled: v.boolean(),
  }),
)

export const storedChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('planned'), index: v.number(), step: stepSchema }),
  v.object({ kind: v.literal('sent'), index: v.number(), nasJobId: v.nullable(v.string()) }),
  v.object({
    kind: v.literal('ended'),
    index: v.number(),
    count: v.number(),
    results: v.array(resultSchema),
    next: v.optional(v.array(stepSchema)),
    note: v.optional(noteSchema),
    moves: v.optional(v.array(moveSchema)),
    failedItems: v.optional(paths),
  }),
  v.object({ kind: v.literal('cancelled') }),
])

/** A job whose paths do not fit is stored without them. It can still be followed by its ids. */
export function toStoredJobs(jobs: Job[]): Job[] {
  let room = MAX_STORED_PATH_CHARACTERS
  return jobs.map((whole) => {
    const job = omit(whole, ['moves'])
    const size = countPathCharacters(job)
    if (size > room) return { ...job, ...withoutLongLists(job) }
    room -= size
    return job
  })
}

export function toStoredChange(change: JobChange): JobChange {
  if (change.kind !== 'ended') return change
  const work = { steps: change.next ?? [], results: change.results }
  if (countPathCharacters(work) <= MAX_STORED_PATH_CHARACTERS) return change
  const { steps, results } = withoutLongLists(work)
  return { ...change, next: steps, results, moves: [] }
}

/** The paths themselves or, if they are many, the nearest folders around them that are few. */
export function fewPathsAround(list: string[]): string[] {
  const isFew = list.length <= 1 || countCharacters(list) <= MAX_FOLDER_CHARACTERS
  return isFew ? list : fewPathsAround(uniq(list.map(parentOf)))
}

function countCharacters(list: string[]): number {
  return sumBy(list, (path) => path.length)
}

function countPathCharacters({ steps, results }: JobItems): number {
  const sources = [...steps, ...results].map((group) => group.paths)
  const others = steps.flatMap((each) => [
    each.targets,
    each.items ?? [],
    compact(each.versions ?? []),
  ])
  return sumBy([...sources, ...others], countCharacters)
}

function withoutLongLists({ steps, results }: JobItems): JobItems {
  const isLong = (group: Items) => group.paths.length > 1
  return {
    steps: steps.map((full) => (isLong(full) ? withFoldersOnly(full) : full)),
    results: results.map((result) => (isLong(result) ? { ...result, paths: [] } : result)),
  }
}

function withFoldersOnly(full: Step): Step {
  const folders = { paths: fewPathsAround(full.paths), targets: fewPathsAround(full.targets) }
  return { ...full, paths: [], targets: [], items: undefined, versions: undefined, folders }
}
