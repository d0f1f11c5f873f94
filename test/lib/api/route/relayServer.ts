import type { RouterOptions } from '@/types/router'

import { routedClient } from './routedClient'
import type { Profile } from '../../../../dev/nas/types'
import {
  type QuickConnectOptions,
  startFakeQuickConnect,
} from '../../../../dev/quickConnect/fakeQuickConnect'
import { relayAccess } from '../../../support/access'
import { startInternet } from '../../../support/internet'
import { startNas } from '../../../support/nas'

/** A NAS with a relay ID, and a way to make clients for it. */
export async function startRelayServer(options: QuickConnectOptions & { profile?: Profile } = {}) {
  const nas = await startNas({ profile: options.profile })
  const internet = await startInternet()
  const quickConnect = await startFakeQuickConnect(internet, nas, options)
  const connect = (overrides?: Partial<RouterOptions>) =>
    routedClient(internet, relayAccess(), overrides)
  return { ...quickConnect, nas, internet, connect }
}
