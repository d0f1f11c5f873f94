import { Platform } from 'react-native'

import { createPhoneServices } from '@/platform/phoneServices'
import type { Services } from '@/types/services'

import { withAirplaneMode } from './panel/airplaneMode'
import { withPanelShares } from './panel/shareLink'
import { withholdDemoId } from './preview/demoRelayId'
import { createBrowserStandIns } from './preview/standIns'

export function createDevServices(): Services {
  const phone = createPhoneServices()
  const replaced =
    Platform.OS === 'web' ? createBrowserStandIns() : { http: withholdDemoId(phone.http) }
  return withPanelShares(withAirplaneMode({ ...phone, ...replaced }))
}
