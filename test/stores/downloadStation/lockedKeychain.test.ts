import { LINK, linksOn, startDownloads } from '../../support/downloadStation'
import { startCore } from '../../support/startCore'

test('a queued link that meets a locked keychain is sent once it is unlocked', async () => {
  const { nas, phone, core, outbox, place, serverId } = await startDownloads()
  phone.setOnline(false)
  await outbox.send(place, [LINK])
  core.lifecycle.stop()
  phone.setOnline(true)
  phone.keychain.failsToRead = true
  const restarted = await startCore(phone)
  await restarted.downloadStation.outbox.flush(serverId)

  phone.keychain.failsToRead = false
  await restarted.downloadStation.outbox.flush(serverId)

  expect(linksOn(nas)).toEqual([LINK])
})
