import { entriesOf, restart, untilEmpty } from './outboxSteps'
import { CREATE, linksOn, startDownloads } from '../../support/downloadStation'
import { eventually } from '../../support/eventually'

const PRIVATE_LINK = 'ftp://reader:marker-secret#7@mirror.example:2121/a.iso'

async function queuePrivateLink() {
  const started = await startDownloads()
  started.phone.setOnline(false)
  await started.outbox.send(started.place, [PRIVATE_LINK])
  return started
}

test('a link with a password reaches the NAS whole', async () => {
  const { nas, phone } = await queuePrivateLink()

  phone.setOnline(true)

  await eventually(() => expect(linksOn(nas)).toEqual([PRIVATE_LINK]))
})

test('a link with a password never has that password stored', async () => {
  const { phone, outbox } = await queuePrivateLink()

  phone.setOnline(true)
  await untilEmpty(outbox)

  expect(JSON.stringify(phone.storage.writes)).not.toContain('marker-secret')
})

test('a link with a password asks to be added again after a restart', async () => {
  const outbox = await restart(await queuePrivateLink())

  expect(entriesOf(outbox)).toMatchObject([
    { link: 'ftp://reader@mirror.example:2121/a.iso', state: 'failed' },
  ])
})

test('a link that has lost its password cannot be sent', async () => {
  const started = await queuePrivateLink()
  const outbox = await restart(started)

  const resending = outbox.resend(entriesOf(outbox)[0].id, started.place)

  await expect(resending).rejects.toThrow(/Add the link again/)
})

test('adding it again with its password takes the old entry away', async () => {
  const started = await queuePrivateLink()
  const outbox = await restart(started)
  started.phone.setOnline(true)

  await outbox.send(started.place, [PRIVATE_LINK])

  expect(entriesOf(outbox)).toEqual([])
})

test('a kill while it is being sent does not have it sent again without its password', async () => {
  const started = await startDownloads()
  const held = started.nas.inject(CREATE, { kind: 'holdRequest' })
  void Promise.allSettled([started.outbox.send(started.place, [PRIVATE_LINK])])
  await held.reached

  const outbox = await restart(started)
  await outbox.flush(started.serverId)

  expect(entriesOf(outbox)).toMatchObject([{ state: 'failed', error: 'linkPasswordDropped' }])
})
