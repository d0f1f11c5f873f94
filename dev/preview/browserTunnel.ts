import type { PinnedTunnel } from '@/types/certificates'

import { callGateway } from './gateway'

export const browserTunnel: PinnedTunnel = {
  probe: (target) => callGateway('probe', target),
  ensure: (target) => callGateway('ensure', target),
  close: (serverId) => callGateway('close', serverId),
}
