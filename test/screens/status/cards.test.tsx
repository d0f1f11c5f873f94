import { screen } from '@testing-library/react-native'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { pullToRefresh, tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { expectCard, openSync, refreshFully } from '../../support/statusScreen'

let nas
beforeEach(async () => {
  nas = await startNas({ profile: '6.2', packages: { SynologyDrive: 'running' } })
})

describe('the service cards', () => {
  test('a card says when it was checked', async () => {
    await openSync(nas)

    await expectCard('drive', /Checked .*\d\d:\d\d.*Running/)
  })

  test('a running service shows its connections', async () => {
    await openSync(nas)

    expect(await screen.findByText('3 connections')).toBeOnTheScreen()
  })

  test('one card fills while the other service hangs', async () => {
    nas.packages.CloudStation = 'running'
    nas.inject({ api: 'SYNO.SynologyDrive' }, { kind: 'holdReply' })

    await openSync(nas)

    await expectCard('cloudStation', /Running/)
    await expectCard('drive', /Checking/)
  })

  test.each([
    ['is refused', { kind: 'error', code: 105 }],
    ['gets no answer', { kind: 'dropBefore' }],
  ])('a check that %s reads "Unknown", and never "Not installed"', async (_fate, fault) => {
    nas.inject({ api: 'Core.Package' }, fault, Infinity)

    await openSync(nas)

    await expectCard('cloudStation', /Unknown$/)
  })

  test('"Running" does not stay up after a failed refresh', async () => {
    const { phone } = await openSync(nas)
    await expectCard('drive', /Running/)

    phone.setOnline(false)
    pullToRefresh()

    await expectCard('drive', /Unknown$/)
  })

  test('coming back to the tab checks again', async () => {
    await openSync(nas)
    await expectCard('drive', /Running/)
    await tap('Settings', 'tab')
    nas.packages.SynologyDrive = 'stopped'

    await tap('Sync', 'tab')

    await expectCard('drive', /Stopped/)
  })

  test('Cloud Sync has no card where it is not installed', async () => {
    await openSync(nas)
    await expectCard('drive', /Running/)

    expect(screen.queryByText('Synology Cloud Sync')).not.toBeOnTheScreen()
  })

  test('Cloud Sync lists its connections where it is installed', async () => {
    nas.packages.CloudSync = 'running'
    nas.system.cloudLinks = [{ name: 'Dropbox', status: 'uptodate' }]

    await openSync(nas)

    expect(await screen.findByText('Dropbox')).toBeOnTheScreen()
  })
})

test('Hyper Backup shows each task’s result, time and next run', async () => {
  nas.packages.HyperBackup = 'running'
  const [lastRunAt, nextRunAt] = [new Date(2020, 0, 5, 3, 10), new Date(2099, 0, 20, 3, 10)].map(
    Number,
  )
  nas.system.backups = [{ name: 'Photos', result: 'fail', lastRunAt, nextRunAt }]

  await openSync(nas)

  await expectCard('hyperBackup', /Failed$/)
  expect(screen.getByText('Last run 5 Jan 03:10 · Next 20 Jan 03:10')).toBeOnTheScreen()
})

describe('the health card', () => {
  test('a failing disk is named', async () => {
    nas.system.disks[1].status = 'failing'

    await openSync(nas)

    expect(await screen.findByText('Drive 2')).toBeOnTheScreen()
  })

  test('an ordinary account still sees the free space', async () => {
    await openSync(nas, ACCOUNTS.family)

    expect(await screen.findByText('2.8 TiB free of 7.3 TiB')).toBeOnTheScreen()
  })

  test('one missed load reading leaves the last one up', async () => {
    await openSync(nas)
    await screen.findByLabelText('CPU: 12%')
    nas.inject({ api: 'System.Utilization' }, { kind: 'error', code: 1055 }, Infinity)

    await refreshFully()

    expect(screen.getByLabelText('CPU: 12%')).toBeOnTheScreen()
  })
})
