import { setMaxListeners } from 'node:events'

import { describeStatus } from '@/lib/transfers/describeTransfer'
import type { AskAboutClash } from '@/types/clashes'

import type { FakeNas } from '../../../../dev/fakeNas'
import { eventually } from '../../../support/eventually'
import { startNas } from '../../../support/nas'
import { type Texts, writeTexts } from '../../../support/nasFiles'
import { saveServer } from '../../../support/saveServer'
import { startCore } from '../../../support/startCore'
import { createTestPhone, type TestPhone } from '../../../support/testPhone'
import { answering } from '../startTransfers'

interface Setting {
  office: FakeNas
  home: FakeNas
  officeId: string
  homeId: string
  phone: TestPhone
}

// Node would warn of a leak when more than ten files wait on their row's signal.
setMaxListeners(0)

export const MD5 = { api: 'FileStation.MD5', method: 'start' }

/** The app without screens. Office holds the files, and they are pasted into Home's /video. */
export async function startTwoServers(onOffice: Texts, phone = createTestPhone()) {
  const [office, home] = [await startNas(), await startNas()]
  writeTexts(office, onOffice)
  const officeId = await saveServer(phone, office, { name: 'Office' })
  return launch({ office, home, phone, officeId, homeId: await saveServer(phone, home) })
}

export async function launch(setting: Setting) {
  const core = await startCore(setting.phone)
  const { files, transfers } = core
  await transfers.restored

  function paste(mode: 'cut' | 'copy', paths: string[], ask: AskAboutClash = answering()) {
    files.clipboard.put({ serverId: setting.officeId, paths, mode })
    return files.paste({ serverId: setting.homeId, path: '/video' }, ask)
  }

  /** Resolves to the rows' status lines once nothing is queued or running. */
  async function settled() {
    await eventually(() =>
      expect(transfers.store.getState().counts).toMatchObject({ queued: 0, running: 0 }),
    )
    return transfers.all().map(describeStatus)
  }

  const ids = () => transfers.all().map(({ id }) => id)
  const retry = () => transfers.retry(ids(), answering())
  return { ...setting, core, transfers, paste, settled, ids, retry }
}

export function restart(app: Awaited<ReturnType<typeof launch>>) {
  app.core.lifecycle.stop()
  return launch(app)
}
