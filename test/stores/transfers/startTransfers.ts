import { describeStatus } from '@/lib/transfers/describeTransfer'
import type { NameClashChoice } from '@/types/clashes'

import type { FakeNas } from '../../../dev/fakeNas'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone, type TestPhone } from '../../support/testPhone'

export const answering = (choice?: NameClashChoice) => async () =>
  choice && { choice, appliesToAll: true }

/** The app without screens, with one server whose folder /docs the transfers use. */
export async function startTransfers(phone = createTestPhone()) {
  const nas = await startNas()
  return launch({ nas, phone, serverId: await saveServer(phone, nas) })
}

/** Kills the app and opens it again. */
export function restart(app: Awaited<ReturnType<typeof launch>>) {
  app.core.lifecycle.stop()
  return launch(app)
}

async function launch({
  nas,
  phone,
  serverId,
}: {
  nas: FakeNas
  phone: TestPhone
  serverId: string
}) {
  const core = await startCore(phone)
  const { transfers } = core
  await transfers.restored
  const docs = { serverId, path: '/docs' }
  const states = () => transfers.all().map(({ state }) => state)

  return {
    nas,
    phone,
    serverId,
    core,
    transfers,
    docs,
    states,
    statuses: () => transfers.all().map(describeStatus),
    retry: (ids: string[], choice?: NameClashChoice) => transfers.retry(ids, answering(choice)),

    failureToasts() {
      const { current, waiting } = core.toasts.store.getState()
      return [current, ...waiting].flatMap((toast) => (toast?.isFailure ? toast.message : []))
    },

    /** Takes contents by name. Without a choice, the user cancels at a clash. */
    async upload(files: Record<string, string>, choice?: NameClashChoice) {
      const picked = Object.entries(files).map(([name, text]) => phone.files.picked(name, text))
      const rows = await transfers.upload(docs, picked, answering(choice))
      return rows.map(({ id }) => id)
    },

    async download(...paths: string[]) {
      const entries = await core.connections.clientFor(serverId).lookUp(paths)
      const rows = await transfers.download(
        serverId,
        entries.filter((entry) => entry !== null),
      )
      return rows.map(({ id }) => id)
    },

    /** Resolves to the states once nothing is queued or running. */
    async settled() {
      await eventually(() =>
        expect(transfers.store.getState().counts).toMatchObject({ queued: 0, running: 0 }),
      )
      return states()
    },

    waitsForServer: () =>
      eventually(() => expect(transfers.waitReasons.getState()[serverId]).toBeTruthy()),

    /** The contents of /docs by name. */
    onNas() {
      const contentOf = (path: string) =>
        nas.files.isFolder(path) ? 'folder' : nas.files.readText(path)
      const names = nas.files.names('/docs')
      return Object.fromEntries(names.map((name) => [name, contentOf(`/docs/${name}`)]))
    },
  }
}
