import { setImmediate as nextTurn } from 'node:timers/promises'

import type { KeyValueStore } from '@/types/device'
import type { Services } from '@/types/services'

export type Life = ReturnType<typeof createLife>

/** One launch of the app, which the system can end without warning. */
export function createLife() {
  const controller = new AbortController()
  const { signal } = controller
  let momentsLeft = Infinity

  /** A moment at which the app can be killed. If it has been, this never resolves. */
  async function moment(): Promise<void> {
    await nextTurn()
    momentsLeft -= 1
    if (momentsLeft < 0) controller.abort()
    if (signal.aborted) await new Promise(() => undefined)
  }

  return {
    signal,
    moment,
    end: () => controller.abort(),
    endAfter: (moments: number) => void (momentsLeft = moments),
  }
}

/** The app can be killed just before and just after each call. From then on, no call has any effect. */
export function mortalServices(services: Services, life: Life): Services {
  const { http, fileTransport, localFiles, syncStore, clock } = services

  function mortal<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args) => {
      await life.moment()
      return call(...args).finally(life.moment)
    }
  }

  function onNetwork<Request extends { signal: AbortSignal }, Reply>(
    send: (request: Request) => Promise<Reply>,
  ) {
    return mortal((request: Request) =>
      send({ ...request, signal: AbortSignal.any([request.signal, life.signal]) }),
    )
  }

  function unlessKilled<Args extends unknown[]>(call: (...args: Args) => void) {
    return (...args: Args) => (life.signal.aborted ? undefined : call(...args))
  }

  const mortalStore = (store: KeyValueStore): KeyValueStore => ({
    getItem: mortal(store.getItem),
    setItem: mortal(store.setItem),
    removeItem: mortal(store.removeItem),
  })

  return {
    ...services,
    http: onNetwork(http),
    fileTransport: {
      ...fileTransport,
      upload: onNetwork(fileTransport.upload),
      download: onNetwork(fileTransport.download),
    },
    storage: mortalStore(services.storage),
    keychain: mortalStore(services.keychain),
    syncStore: { ...syncStore, write: mortal(syncStore.write) },
    clock: { ...clock, wait: mortal(clock.wait) },
    localFiles: {
      ...localFiles,
      copy: mortal(localFiles.copy),
      move: mortal(localFiles.move),
      remove: unlessKilled(localFiles.remove),
      writeText: unlessKilled(localFiles.writeText),
    },
  }
}
