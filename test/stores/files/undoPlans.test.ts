import fc from 'fast-check'

import { isChange, planRenames } from '@/lib/files/planRenames'
import { EMPTY_RULE, type RenameRule } from '@/lib/files/renameRules'
import { placementsOf } from '@/lib/files/tidy/planTidy'
import type { Placement } from '@/types/jobs'

import { startFileManager } from './fileManager'
import { planningTools, planTidyOf } from '../../support/planning'

const RUNS = { seed: 17, numRuns: 25 }

// The names are built from few parts, so that swaps, chains and clashes are common.
const joined = (...parts: string[][]) =>
  fc.tuple(...parts.map((choices) => fc.constantFrom(...choices))).map((chosen) => chosen.join(''))
const several = (name: fc.Arbitrary<string>, minLength: number) =>
  fc.uniqueArray(name, { minLength, maxLength: 8 })

const TEXT = fc.constantFrom('', 'a', 'A', 'é', '1')
const NAMES = several(
  joined(
    ['a', 'A', 'aa', 'a 01', 'a 02', 'é'.normalize('NFD')],
    ['.mkv', '.de.srt', '/inside.txt'],
  ),
  2,
)
const RULES: fc.Arbitrary<Partial<RenameRule>> = fc.oneof(
  fc.record({ mode: fc.constant('replace'), find: TEXT, replacement: TEXT }),
  fc.record({
    mode: fc.constant('add'),
    before: TEXT,
    after: TEXT,
    includesSubtitles: fc.boolean(),
  }),
  fc.record({
    mode: fc.constant('number'),
    name: fc.constant('a'),
    start: fc.constantFrom('1', '2'),
  }),
)

const DOWNLOADS = several(
  joined(
    ['Low Tide - ', 'low.tide.', 'Fog '],
    ['S01E01', '1x02', 'S02E01E02'],
    ['.mkv', '.mp4', '.srt'],
  ),
  2,
)
const LIBRARY_FOLDERS = several(
  joined(['Low Tide', 'FOG (2019)'], ['', '/Season 1', '/Season 02']),
  0,
)

/** Each call of `prepare` fills a new folder. The text of a file is the path that it had at first. */
async function startWithFolders() {
  const { nas, core, files, serverId } = await startFileManager()
  const tools = planningTools((folder) => core.connections.clientFor(serverId).list(folder))
  let folderCount = 0

  return async function prepare(names: string[], emptyFolders: string[] = []) {
    const folder = `/video/${(folderCount += 1)}`
    names.forEach((name) => nas.files.write(`${folder}/${name}`, `${folder}/${name}`))
    emptyFolders.forEach((name) => nas.files.makeFolder(`${folder}/${name}`))

    const readTree = () =>
      new Map(
        nas.files
          .walk(folder)
          .map(({ path, entry }) => [
            path,
            entry.kind === 'file' ? nas.files.readText(path) : 'folder',
          ]),
      )

    async function applyAndUndo(action: 'rename' | 'tidy', placements: Placement[]) {
      const before = readTree()
      const job = await files.relocate(serverId, { action, placements })
      const applied = readTree()
      await files.undo(job!.id)
      const misplaced = placements.filter(
        ({ source, target }) => applied.get(target) !== before.get(source),
      )
      return { before, misplaced, after: readTree() }
    }

    return { tools, entries: await tools.list(folder), applyAndUndo }
  }
}

test('Undo after any Rename many gives back the same tree', async () => {
  const prepare = await startWithFolders()

  const property = fc.asyncProperty(NAMES, RULES, fc.boolean(), async (names, rule, isReversed) => {
    const { tools, entries, applyAndUndo } = await prepare(names)
    const selected = isReversed ? entries.toReversed() : entries
    const plan = await planRenames(tools, selected, { ...EMPTY_RULE, ...rule })
    fc.pre(plan.changeCount > 0 && plan.problemCount === 0)

    const { before, misplaced, after } = await applyAndUndo('rename', plan.renames.filter(isChange))

    expect(misplaced).toEqual([])
    expect(after).toEqual(before)
  })

  await fc.assert(property, RUNS)
})

test('Undo after any Tidy up gives back the same tree', async () => {
  const prepare = await startWithFolders()

  const property = fc.asyncProperty(
    DOWNLOADS,
    LIBRARY_FOLDERS,
    fc.boolean(),
    async (names, folders, keepsFileNames) => {
      const { tools, entries, applyAndUndo } = await prepare(names, folders)
      const { series } = await planTidyOf(tools, entries, { keepsFileNames })
      fc.pre(series.length > 0)

      const { before, misplaced, after } = await applyAndUndo('tidy', placementsOf(series))

      expect(misplaced).toEqual([])
      expect(after).toEqual(before)
    },
  )

  await fc.assert(property, RUNS)
})
