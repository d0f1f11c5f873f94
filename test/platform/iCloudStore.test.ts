import { createEmitter } from '@/lib/emitter'

/** The library's native module, after its Swift and Objective-C source. Its JavaScript is real. */
function createNativeStore() {
  const items = new Map<string, string>()
  const changes = createEmitter<{ reason: string; changedKeys: string[] }>()
  return {
    items,
    announce: (reason: string) => changes.emit({ reason, changedKeys: [] }),
    kvSync: async () => true,
    kvGetAllItems: async () => [...items].map(([key, value]) => ({ key, value })),
    kvSetItem: async (key: string, value: string) => void items.set(key, value),
    onKVStoreChangedExternally: (listener) => ({ remove: changes.subscribe(listener) }),
  }
}

function importStoreOn(system: string, nativeModules: object) {
  jest.resetModules()
  jest.doMock('react-native', () => ({
    Platform: { OS: system, select: (choices) => choices[system] ?? choices.default },
    TurboModuleRegistry: { get: (name) => nativeModules[name] ?? null },
  }))
  return jest.requireActual('@/platform/iCloudStore').iCloudStore
}

test('importing it does no harm on Android, which lacks the native module', () => {
  expect(() => importStoreOn('android', {})).not.toThrow()
})

describe('on iOS', () => {
  let native, store
  beforeEach(() => {
    native = createNativeStore()
    store = importStoreOn('ios', {
      CloudStorageKVStore: native,
      CloudStorageCloudKit: {
        isCloudAvailable: async () => true,
        onCloudAvailabilityChanged: () => ({ remove: jest.fn() }),
      },
    })
  })

  test('a write leaves the other keys as they are', async () => {
    native.items.set('first', '1')

    await store.write({ second: '2', third: '3' })

    expect(await store.readAll()).toEqual({ first: '1', second: '2', third: '3' })
  })

  test('a store that iOS will not synchronise is not taken for an empty cloud', async () => {
    native.kvSync = async () => false

    await expect(store.readAll()).rejects.toThrow('not available')
  })

  test('500 records of 1.5 KiB fit the quota', async () => {
    const keys = Array.from({ length: 500 }, (_, number) => `srv.${number}`.padEnd(40, '-'))

    await store.write(Object.fromEntries(keys.map((key) => [key, 'x'.repeat(1536)])))

    expect(native.items.size).toBe(500)
  })

  test.each([
    ['server_change', 'itemsChanged'],
    ['initial_sync', 'firstSync'],
    ['account_change', 'accountChanged'],
  ])('%s is passed on as %s', (reason, event) => {
    const listener = jest.fn()
    store.onChange(listener)

    native.announce(reason)

    expect(listener.mock.calls).toEqual([[event]])
  })

  test('a listener that has left hears nothing', () => {
    const listener = jest.fn()
    const unsubscribe = store.onChange(listener)
    unsubscribe()

    native.announce('server_change')

    expect(listener).not.toHaveBeenCalled()
  })
})
