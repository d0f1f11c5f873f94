import { range } from 'es-toolkit'

import { WORKING_FOLDERS } from '@/lib/transfers/localPaths'

import { restart, startTransfers } from './startTransfers'
import { ACCOUNTS } from '../../../dev/fakeNas'
import { eventually } from '../../support/eventually'
import { fileEntries } from '../../support/fileEntries'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'
import { UPLOAD } from '../../support/transferFaults'

const TEN_FILES = Object.fromEntries(range(10).map((index) => [`${index}.txt`, 'text']))
const ALL_DONE = Array(10).fill('done')

async function startStalled() {
  const app = await startTransfers()
  const { release } = app.nas.inject(UPLOAD, { kind: 'holdReply' }, 4)
  await app.upload(TEN_FILES)
  await eventually(() => expect(app.nas.files.names('/docs')).toHaveLength(4))
  return { ...app, release }
}

describe('the queue', () => {
  test('runs four at a time', async () => {
    const { transfers } = await startStalled()
    expect(transfers.store.getState().counts).toMatchObject({ running: 4, queued: 6 })
  })

  test('keeps the screen awake only while it runs', async () => {
    const app = await startStalled()
    const whileRunning = app.phone.files.state.isKeptAwake
    app.release()
    await app.settled()
    expect([whileRunning, app.phone.files.state.isKeptAwake]).toEqual([true, false])
  })

  test('waits while the phone is offline', async () => {
    const app = await startStalled()
    app.phone.setOnline(false)
    await eventually(() => expect(app.states()).toEqual(Array(10).fill('queued')))
  })

  test('goes on when the network returns', async () => {
    const app = await startStalled()
    app.phone.setOnline(false)
    await app.waitsForServer()
    app.phone.setOnline(true)
    expect(await app.settled()).toEqual(ALL_DONE)
  })

  test('notices by itself that a server is back', async () => {
    const app = await startStalled()
    app.nas.setReachability('dropping')
    await app.waitsForServer()
    app.nas.setReachability('up')
    expect(await app.settled()).toEqual(ALL_DONE)
  })

  test('does not poll an absent server from the background', async () => {
    const app = await startTransfers()
    app.phone.setActive(false)
    app.nas.inject(UPLOAD, { kind: 'dropBefore' })
    await app.upload({ 'a.txt': 'text' })
    await app.waitsForServer()
    await app.phone.services.clock.wait(10_000, app.core.lifecycle.signal)
    expect(app.nas.callsTo('FileStation.List', 'list_share')).toEqual([])
  })

  test('takes nothing for a server that was deleted while the user was picking', async () => {
    const app = await startTransfers()
    await app.core.servers.remove(app.serverId)
    await expect(app.upload(TEN_FILES)).rejects.toThrow('has been deleted')
  })

  test('keeps nothing of a server that is deleted', async () => {
    const { core, phone, transfers, serverId } = await startStalled()
    await core.servers.remove(serverId)
    await eventually(() =>
      expect({
        rows: transfers.all(),
        stored: JSON.parse(phone.storage.items.get('transfers.0')!).data,
        files: phone.services.localFiles.namesIn(WORKING_FOLDERS),
      }).toEqual({ rows: [], stored: [], files: [] }),
    )
  })
})

describe('with transfers queued for a second server', () => {
  async function startWithSecondServer() {
    const phone = createTestPhone()
    const second = await startNas()
    const secondId = await saveServer(phone, second, { name: 'Office' })
    return { app: await startTransfers(phone), second, secondId }
  }

  test('a refused password leaves its transfers queued', async () => {
    const { app, second, secondId } = await startWithSecondServer()
    second.setPassword(ACCOUNTS.owner.username, 'changed')
    await app.transfers.download(secondId, fileEntries(2))
    await eventually(() => expect(app.transfers.waitReasons.getState()[secondId]).toBeTruthy())
    expect(app.states()).toEqual(['queued', 'queued'])
  })

  test('a refused password costs one login', async () => {
    const { app, second, secondId } = await startWithSecondServer()
    second.setPassword(ACCOUNTS.owner.username, 'changed')
    await app.transfers.download(secondId, fileEntries(10))
    await app.upload(TEN_FILES)
    await eventually(() =>
      expect(app.transfers.store.getState().counts).toMatchObject({ queued: 10, done: 10 }),
    )
    expect(second.logins.failedAt).toHaveLength(1)
  })

  test('one that never answers takes no slot after a launch', async () => {
    const { app: killed, second, secondId } = await startWithSecondServer()
    second.setReachability('hanging')
    await killed.transfers.download(secondId, fileEntries(10))

    const app = await restart(killed)
    await app.upload(TEN_FILES)
    await eventually(() =>
      expect(app.transfers.store.getState().counts).toMatchObject({ queued: 10, done: 10 }),
    )
  })

  test('one that never answers takes no slot for new downloads', async () => {
    const { app, second, secondId } = await startWithSecondServer()
    second.setReachability('hanging')
    await app.transfers.download(secondId, fileEntries(10))
    expect(app.states()).toEqual(Array(10).fill('queued'))
  })
})
