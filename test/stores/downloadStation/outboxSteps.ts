import { LINK, startDownloads } from '../../support/downloadStation'
import { eventually } from '../../support/eventually'
import { startCore } from '../../support/startCore'

export const entriesOf = (outbox) => outbox.store.getState().entries
export const untilEmpty = (outbox) => eventually(() => expect(entriesOf(outbox)).toEqual([]))

export async function queueInAirplaneMode(folder = '/') {
  const started = await startDownloads()
  // With a session in hand, nothing but the first read stands between the link and the create.
  await started.client.listTasks()
  started.phone.setOnline(false)
  const outcome = await started.outbox.send({ ...started.place, path: folder }, [LINK])
  return { ...started, outcome }
}

export async function restart({ core, phone }) {
  core.lifecycle.stop()
  return (await startCore(phone)).downloadStation.outbox
}
