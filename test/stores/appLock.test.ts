import { createPhoneWithLock, MINUTE_MS } from '../support/appLock'
import { eventually } from '../support/eventually'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

const stateOf = (core) => core.appLock.store.getState()

async function launch(answer) {
  const phone = createPhoneWithLock()
  phone.lock.answer = answer
  const core = await startCore(phone)
  await core.appLock.unlock()
  phone.lock.answer = 'cancelled'
  return { phone, core }
}

describe('the switch', () => {
  test('is off at first, and nothing is asked', async () => {
    const phone = createTestPhone()

    const core = await startCore(phone)

    expect(stateOf(core).isLocked).toBe(false)
    expect(phone.lock.prompts).toEqual([])
  })

  test('locks the next launch', async () => {
    const phone = createTestPhone()
    await (await startCore(phone)).appLock.setOn(true)
    phone.lock.answer = 'cancelled'

    expect(stateOf(await startCore(phone)).isLocked).toBe(true)
  })

  test.each(['cancelled', 'failed', 'noPasscode'] as const)('stays off on "%s"', async (answer) => {
    const phone = createTestPhone()
    phone.lock.answer = answer
    const core = await startCore(phone)

    await core.appLock.setOn(true)

    expect(stateOf(core).isOn).toBe(false)
  })

  test('stays off if it cannot be stored', async () => {
    const phone = createTestPhone()
    const core = await startCore(phone)
    phone.storage.failsToWrite = true

    await core.appLock.setOn(true)

    expect(stateOf(core).isOn).toBe(false)
    expect(core.toasts.store.getState().current?.message).toMatch(/could not be saved/)
  })

  test('is turned off only by the owner', async () => {
    const { core } = await launch('confirmed')

    await core.appLock.setOn(false)

    expect(stateOf(core).isOn).toBe(true)
  })
})

describe('time away', () => {
  test.each([
    ['half a minute does not lock', MINUTE_MS / 2, false],
    ['a minute locks', MINUTE_MS, true],
    ['a clock that was set back locks', -MINUTE_MS, true],
  ])('%s', async (_title, awayMs, isLocked) => {
    const { phone, core } = await launch('confirmed')

    phone.leaveFor(awayMs)

    expect(stateOf(core).isLocked).toBe(isLocked)
  })

  test('a minute on the system’s passcode screen does not lock again', async () => {
    const { phone, core } = await launch('cancelled')
    phone.setActive(false)
    phone.skipTime(MINUTE_MS)
    phone.lock.answer = 'confirmed'
    await core.appLock.unlock()

    phone.setActive(true)

    expect(stateOf(core).isLocked).toBe(false)
  })

  test('coming back from a cancelled prompt does not ask again', async () => {
    const { phone } = await launch('cancelled')
    phone.lock.prompts = []

    phone.leaveFor(1000)

    expect(phone.lock.prompts).toEqual([])
  })
})

test('a removed passcode turns the lock off, and says so', async () => {
  const { core } = await launch('noPasscode')

  expect(stateOf(core)).toMatchObject({ isOn: false, isLocked: false })
  expect(core.toasts.store.getState().current?.message).toMatch(/has no passcode/)
})

test('a prompt that fails leaves the app locked', async () => {
  const { core } = await launch('failed')

  expect(stateOf(core)).toMatchObject({ isLocked: true, hasUnlockFailed: true })
})

test('a prompt that never answers does not block the next', async () => {
  const phone = createPhoneWithLock()
  phone.lock.answer = new Promise(() => undefined)
  const core = await startCore(phone)
  phone.lock.answer = 'confirmed'

  await core.appLock.unlock()

  expect(stateOf(core).isLocked).toBe(false)
})

describe('a damaged setting', () => {
  async function continueWithDamage(phone) {
    phone.storage.items.set('appLock', '{"vers')
    phone.lock.answer = 'cancelled'
    const core = await startCore(phone)
    await core.lifecycle.continueWithout()
    return core
  }

  test('counts as on', async () => {
    expect(stateOf(await continueWithDamage(createTestPhone())).isLocked).toBe(true)
  })

  test('is still on at the next launch', async () => {
    const phone = createTestPhone()
    await continueWithDamage(phone)
    await eventually(() => expect(phone.storage.items.has('appLock')).toBe(true))

    expect(stateOf(await startCore(phone)).isLocked).toBe(true)
  })

  test('is off if its copy says so', async () => {
    const phone = createTestPhone()
    await (await startCore(phone)).appLock.setOn(false)

    expect(stateOf(await continueWithDamage(phone)).isLocked).toBe(false)
  })
})

describe('the app switcher', () => {
  test('is denied the app’s picture from launch on', async () => {
    const { phone } = await launch('confirmed')

    expect(phone.lock.isHiddenInSwitcher).toBe(true)
  })

  test('shows the app again once the lock is off', async () => {
    const { phone, core } = await launch('confirmed')
    phone.lock.answer = 'confirmed'

    await core.appLock.setOn(false)

    expect(phone.lock.isHiddenInSwitcher).toBe(false)
  })
})

test('shares wait behind the lock, and all arrive after it', async () => {
  const { phone, core } = await launch('cancelled')
  const waitingShares = () => core.downloadStation.shares.store.getState().waiting
  phone.share('https://example.org/first.iso')
  phone.share('https://example.org/second.iso')
  expect(waitingShares()).toEqual([])

  phone.lock.answer = 'confirmed'
  await core.appLock.unlock()

  expect(waitingShares()).toHaveLength(2)
})
