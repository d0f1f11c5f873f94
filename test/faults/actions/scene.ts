import { isWithin, parentOf, pathWithAncestors } from '@/lib/files/paths'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'

import type { Random } from '../random'
import { type Fact, FOLDER } from '../world/facts'
import type { Server } from '../world/servers'
import type { World } from '../world/world'

export type Scene = ReturnType<typeof createScene>

/** Plants what it needs, notes what the user asks for, and then asks the app for it. */
export type Action = (scene: Scene) => Promise<unknown>

const FIRST_MODIFIED_MS = Date.UTC(2023, 0, 1)
// Half a file has to be long enough for the app to resume its download.
const REPEATS = 16
const DONE_LABELS = ['done', 'added', 'removed']
const NOT_DONE_WORDS = ['failed', 'skipped', 'kept']

/** Each action gets a folder of its own, so the judge knows exactly what may happen in it. */
export function createScene(world: World, title: string, random: Random) {
  const { ledger, servers } = world
  const { core } = world.app
  const server = servers.find(({ id }) => id === core.prefs.store.getState().activeServerId)!
  const placeOf = (path: string) => server.name + path

  function notePlanted({ name }: Server, path: string, content: string): void {
    pathWithAncestors(parentOf(path)).forEach((folder) => ledger.planted.set(name + folder, FOLDER))
    ledger.planted.set(name + path, content)
  }

  /** Both servers get the file. Its text is its place, so no two files are alike. */
  function plant(path: string): string {
    for (const owner of servers) {
      const text = `The file first seen at ${owner.name}${path}. `.repeat(REPEATS)
      const modifiedMs = FIRST_MODIFIED_MS + ledger.planted.size * 1000
      owner.nas.files.write(path, text, { modifiedMs })
      notePlanted(owner, path, text)
    }
    return path
  }

  /** The item and all that is in it, as they would be at another path. */
  function copyOf(path: string, newPath: string): Fact[] {
    return [...ledger.planted]
      .filter(([place]) => isWithin(place, placeOf(path)))
      .map(([place, content]) => [place.replace(path, newPath), content])
  }

  return {
    world,
    ledger,
    core,
    server,
    random,
    folder: `/docs/${title}`,
    at: (path: string) => ({ serverId: server.id, path }),
    placeOf,
    notePlanted,
    plant,
    copyOf,
    absenceOf: (path: string) => copyOf(path, path).map(([place]): Fact => [place, null]),
    allow: (facts: Fact[]) => void ledger.allowed.push(...facts),
    agreeToLose: (path: string) =>
      copyOf(path, path).forEach(([place]) => ledger.expendable.add(place)),

    /** Notes what the app said of these facts. A status such as "unknown" promises nothing. */
    hear(subject: string, status: string, facts: Fact[], reason?: string | null): void {
      const words = `${subject} ${status}`
      const isDone = DONE_LABELS.includes(status)
      ledger.note('App', words, `${facts[0][0]} ${reason ?? ''}`)
      if (isDone || NOT_DONE_WORDS.includes(status)) ledger.reports.push({ words, isDone, facts })
    },

    /** With no choice, the user cancels. */
    answering:
      (choice: NameClashChoice | undefined): AskAboutClash =>
      async () => {
        ledger.note('User', `answer ${choice ?? 'cancel'}`, title)
        return choice && { choice, appliesToAll: true }
      },
  }
}
