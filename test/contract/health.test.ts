import { ACCOUNTS } from '../../dev/fakeNas'
import { connect } from '../support/connect'
import { PROFILES, startNas } from '../support/nas'

const VOLUME = { name: 'Volume 1', usedBytes: 2 ** 43 - 1, totalBytes: 2 ** 43, status: 'normal' }

describe.each(PROFILES)('DSM %s', (profile) => {
  let nas, owner, family
  beforeEach(async () => {
    nas = await startNas({ profile })
    Object.assign(nas.space, { totalBytes: VOLUME.totalBytes, freeBytes: 1 })
    owner = await connect(nas.url, ACCOUNTS.owner.username, ACCOUNTS.owner.password)
    family = await connect(nas.url, ACCOUNTS.family.username, ACCOUNTS.family.password)
  })

  test('any account reads the system information', async () => {
    expect(await family.systemInfo()).toEqual({
      model: nas.system.model,
      dsmVersion: expect.stringContaining(`DSM ${profile}`),
      uptimeMs: 3_571_200_000,
      celsius: 41,
      isTooHot: false,
    })
  })

  test('the serial number is dropped', async () => {
    expect(await family.systemInfo()).not.toHaveProperty('serial')
  })

  test('a NAS without a thermometer has no temperature', async () => {
    nas.system.celsius = undefined

    expect(await owner.systemInfo()).toMatchObject({ celsius: null })
  })

  test('the CPU load is the sum of its three parts', async () => {
    expect(await owner.systemLoad()).toEqual({ cpu: 0.12, memory: 0.37 })
  })

  test('an ordinary account gets no load reading', async () => {
    expect(await family.systemLoad()).toBeNull()
  })

  test('sizes that come as text are read exactly', async () => {
    expect(await owner.storageHealth()).toMatchObject({ volumes: [VOLUME] })
  })

  test('an ordinary account sees each volume once', async () => {
    expect((await family.storageHealth()).volumes).toEqual([{ ...VOLUME, status: null }])
  })

  test('an ordinary account sees no disks', async () => {
    expect((await family.storageHealth()).disks).toBeNull()
  })
})
