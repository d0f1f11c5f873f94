import { AppRegistry, NativeModules, PermissionsAndroid } from 'react-native'

import { createAndroidBackgroundWork } from '@/platform/androidBackgroundWork'

const NOTICE = { text: '1 MiB of 4 MiB', percent: 25 }

// Only the native module is replaced. The library's own JavaScript runs.
const native = {
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  updateNotification: jest.fn(async () => {}),
  addListener() {},
  removeListeners() {},
}
NativeModules.RNBackgroundActions = native

/** `runTask` does what Android does once the service is up. */
function startService() {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied')
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {})
  const service = createAndroidBackgroundWork()
  const started = service.start(NOTICE)
  return { service, started, runTask: register.mock.lastCall[1]() }
}

test('the service runs although the user refuses notifications', async () => {
  const { service, started, runTask } = startService()
  runTask()
  await started

  expect(service.isRunning()).toBe(true)
})

test('it starts with the type that the manifest declares', async () => {
  const { started, runTask } = startService()
  runTask()
  await started

  expect(native.start.mock.lastCall).toMatchObject([{ foregroundServiceType: ['dataSync'] }])
})

test('stopping it ends its task', async () => {
  const { service, started, runTask } = startService()
  const task = runTask()
  await started

  await service.stop()

  await expect(task).resolves.toBeUndefined()
})

test('a service that Android refuses without a word does not count as started', async () => {
  jest.useFakeTimers()
  const { started } = startService()

  jest.runOnlyPendingTimers()
  jest.useRealTimers()

  await expect(started).rejects.toThrow()
})
