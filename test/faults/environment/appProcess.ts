import { setImmediate as nextTurn } from 'node:timers/promises'

import type { KeyValueStore } from '@/types/device'
import type { Services } from '@/types/services'

export type AppProcess = ReturnType<typeof createAppProcess>

/** Simulates the app's process, which the system can kill without warning. */
export function createAppProcess() {
  const controller = new AbortController()
  const { signal } = controller
  let killPointsLeft = Infinity

  /** A point at which the app can be killed. If it has been, this never resolves. */
  async function killPoint(): Promise<void> {
    await nextTurn()
    killPointsLeft -= 1
    if (killPointsLeft < 0) controller.abort()
    if (signal.aborted) await new Promise(() => undefined)
  }

  return {
    signal,
    killPoint,
    kill: () => controller.abort(),
    killAfter: (killPoints: number) => void (killPointsLeft = killPoints),
  }
}

/** The app can be killed just before and just after each call. From then on, no call has any effect. */
export function killableServices(services: Services, appProcess: AppProcess): Services {
  const { http, fileTransport, localFiles, syncStore, clock } = services

  function killable<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      await appProcess.killPoint()
      return call(...args).finally(appProcess.killPoint)
    }
  }

  function onNetwork<Request extends { signal: AbortSignal }, Reply>(
    send: (request: Request) => Promise<Reply>,
  ) {
    return killable((request: Request) =>
      send({ ...request, signal: AbortSignal.any([request.signal, appProcess.signal]) }),
    )
  }

  function unlessKilled<Args extends unknown[]>(call: (...args: Args) => void) {
    return (...args: Args) => (appProcess.signal.aborted ? undefined : call(...args))
  }

  const killableStore = (store: KeyValueStore): KeyValueStore => ({
    getItem: killable(store.getItem),
    setItem: killable(store.setItem),
    removeItem: killable(store.removeItem),
  })

  return {
    ...services,
    http: onNetwork(http),
    fileTransport: {
      ...fileTransport,
      upload: onNetwork(fileTransport.upload),
      download: onNetwork(fileTransport.download),
    },
    storage: killableStore(services.storage),
    keychain: killableStore(services.keychain),
    syncStore: { ...syncStore, write: killable(syncStore.write) },
    clock: { ...clock, wait: killable(clock.wait) },
    localFiles: {
      ...localFiles,
      copy: killable(localFiles.copy),
      move: killable(localFiles.move),
      remove: unlessKilled(localFiles.remove),
      makeFolder: unlessKilled(localFiles.makeFolder),
      writeText: unlessKilled(localFiles.writeText),
    },
  }
}
