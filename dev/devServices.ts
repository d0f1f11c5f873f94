import { Platform } from 'react-native'

import type * as PhoneServices from '@/platform/phoneServices'
import type { Services } from '@/types/services'

import { withAirplaneMode } from './panel/airplaneMode'
import { withPanelShares } from './panel/panelShares'
import { withholdDemoId } from './preview/demoRelayId'
import { createBrowserServices } from './preview/standIns'

export function createDevServices(): Services {
  const services = Platform.OS === 'web' ? createBrowserServices() : createDevBuildServices()
  return withPanelShares(withAirplaneMode(services))
}

function createDevBuildServices(): Services {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native packages throw when a browser imports them.
  const { createPhoneServices }: typeof PhoneServices = require('@/platform/phoneServices')
  const phone = createPhoneServices()
  return { ...phone, http: withholdDemoId(phone.http) }
}
