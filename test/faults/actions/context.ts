import { isWithin, parentOf, pathWithAncestors } from '@/lib/files/paths'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'

import { type Change, FOLDER } from '../environment/changes'
import type { Environment } from '../environment/createEnvironment'
import type { Server } from '../environment/servers'
import type { Random } from '../random'

export type ActionContext = ReturnType<typeof createActionContext>

/** Seeds the files that it needs, records which changes are allowed, and then calls the app. */
export type Action = (context: ActionContext) => Promise<unknown>

const FIRST_MODIFIED_MS = Date.UTC(2023, 0, 1)
// Half a file has to be long enough for the app to resume its download.
const REPEATS = 16
const DONE_STATUSES = ['done', 'added', 'removed']
const NOT_DONE_STATUSES = ['failed', 'skipped', 'kept']

/** Each action gets a folder of its own, so the checks know exactly what may happen in it. */
export function createActionContext(env: Environment, title: string, random: Random) {
  const { log, servers } = env
  const { core } = env.app
  const server = servers.find(({ id }) => id === core.prefs.store.getState().activeServerId)!
  const locationOf = (path: string) => server.name + path

  function recordSeeded({ name }: Server, path: string, content: string): void {
    pathWithAncestors(parentOf(path)).forEach((folder) => log.seeded.set(name + folder, FOLDER))
    log.seeded.set(name + path, content)
  }

  /** Both servers get the file. Its text names its location, so every file has unique content. */
  function seedFile(path: string): string {
    for (const owner of servers) {
      const text = `The file first seen at ${owner.name}${path}. `.repeat(REPEATS)
      const modifiedMs = FIRST_MODIFIED_MS + log.seeded.size * 1000
      owner.nas.files.write(path, text, { modifiedMs })
      recordSeeded(owner, path, text)
    }
    return path
  }

  /** The item and all that is in it, as they would be at another path. */
  function copyOf(path: string, newPath: string): Change[] {
    return [...log.seeded]
      .filter(([location]) => isWithin(location, locationOf(path)))
      .map(([location, content]) => [location.replace(path, newPath), content])
  }

  return {
    env,
    log,
    core,
    server,
    random,
    folder: `/docs/${title}`,
    at: (path: string) => ({ serverId: server.id, path }),
    locationOf,
    recordSeeded,
    seedFile,
    copyOf,
    removalOf: (path: string) => copyOf(path, path).map(([location]): Change => [location, null]),
    allow: (changes: Change[]) => void log.allowed.push(...changes),
    allowLoss: (path: string) =>
      copyOf(path, path).forEach(([location]) => log.allowedLosses.add(location)),

    /** Records the result that the app reported. A status such as "unknown" is not checked. */
    recordResult(subject: string, status: string, changes: Change[], reason?: string | null): void {
      const label = `${subject} ${status}`
      const isDone = DONE_STATUSES.includes(status)
      log.addEvent('App', label, `${changes[0][0]} ${reason ?? ''}`)
      if (isDone || NOT_DONE_STATUSES.includes(status)) log.reports.push({ label, isDone, changes })
    },

    /** With no choice, the user cancels. */
    answering:
      (choice: NameClashChoice | undefined): AskAboutClash =>
      async () => {
        log.addEvent('User', `answer ${choice ?? 'cancel'}`, title)
        return choice && { choice, appliesToAll: true }
      },
  }
}
