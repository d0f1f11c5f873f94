import { randomUUID } from 'node:crypto'

import { systemClock } from '@/lib/clock'
import { createEmitter } from '@/lib/emitter'
import type { Clock, NetworkKind } from '@/types/device'
import type { Http } from '@/types/http'
import type { Services } from '@/types/services'

import { createAudioPlayer } from './doubles/audioPlayer'
import { createLock } from './doubles/lock'
import { createNodeFiles } from './files/nodeFiles'
import { createMemoryCloud } from './memoryCloud'
import { createMemoryStore } from './memoryStore'
import { createMemoryThumbnailFolder } from './memoryThumbnailFolder'
import { nodeDecodeText } from './nodeDecodeText'
import { testPlayerSupport } from './testPlayerSupport'
import { createNodeHttp, type NodeHttpOptions } from '../../dev/node/nodeHttp'
import { createSimulatedShares } from '../../dev/simulatedShares'

export type TestPhone = ReturnType<typeof createTestPhone>

interface Options extends Partial<Services> {
  /** Which certificates the phone trusts, and which local listener stands for each name. */
  transport?: NodeHttpOptions
}

const KEYCHAIN_KEYS = /^[\w.-]+$/

/** A wait of a second takes 20 ms. */
const hurriedClock: Clock = {
  now: systemClock.now,
  wait: (durationMs, signal) => systemClock.wait(durationMs / 50, signal),
}

/** A phone on plain Node. What it stores outlives an app that runs on it, as on a restart. */
export function createTestPhone({ transport, ...overrides }: Options = {}) {
  const state = {
    isOnline: true,
    networkKind: 'wifi' as NetworkKind,
    isActive: true,
    pasteboard: '',
    sharedText: '',
    hapticTicks: 0,
    appearance: 'system',
  }
  const networkChanges = createEmitter<boolean>()
  const kindChanges = createEmitter<NetworkKind>()
  const foregroundChanges = createEmitter<boolean>()
  const nodeHttp = createNodeHttp(transport)
  const http: Http = async (request) => {
    const response = state.isOnline && (await nodeHttp(request))
    // Airplane mode also loses a reply that was on its way.
    if (!response || !state.isOnline) throw new Error('Airplane mode')
    return response
  }

  const files = createNodeFiles(transport)
  const audio = createAudioPlayer(http)
  const foreground = { isActive: () => state.isActive, onChange: foregroundChanges.subscribe }
  const lock = createLock(foreground)
  const incomingShares = createSimulatedShares()
  const storage = createMemoryStore()
  const keychain = createMemoryStore(KEYCHAIN_KEYS)
  const thumbnailFolder = createMemoryThumbnailFolder(http)

  const services: Services = {
    ...files.services,
    http,
    tunnel: null,
    storage,
    keychain,
    thumbnailFolder,
    audio: audio.service,
    playerSupport: testPlayerSupport,
    syncStore: createMemoryCloud().connect(),
    network: {
      onChange: networkChanges.subscribe,
      watchKind(listener) {
        listener(state.networkKind)
        return kindChanges.subscribe(listener)
      },
    },
    backgroundWork: null,
    foreground,
    lock: lock.service,
    clock: hurriedClock,
    locale: () => ({ languageTag: 'en-GB', region: 'GB', uses24HourClock: true }),
    createId: () => randomUUID(),
    decodeText: nodeDecodeText,
    excludeFromBackup: async () => {},
    haptics: { tick: () => (state.hapticTicks += 1) },
    setAppearance: (choice) => void (state.appearance = choice),
    pasteboard: {
      read: async () => state.pasteboard,
      write: async (text) => void (state.pasteboard = text),
    },
    shareText: async (text) => void (state.sharedText = text),
    incomingShares,
    ...overrides,
  }

  return {
    services,
    state,
    audio,
    lock,
    files,
    storage,
    keychain,
    thumbnailFolder,
    share: incomingShares.share,
    /** Also call it with true for a move from one network to another. */
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline
      files.setOnline(isOnline)
      networkChanges.emit(isOnline)
    },
    setNetworkKind(kind: NetworkKind) {
      state.networkKind = kind
      kindChanges.emit(kind)
    },
    setActive(isActive: boolean) {
      state.isActive = isActive
      foregroundChanges.emit(isActive)
    },
  }
}
