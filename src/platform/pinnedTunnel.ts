import { requireOptionalNativeModule } from 'expo'

import type { PinnedTunnel } from '@/types/certificates'

/** Null in a build without `modules/pinned-tunnel`, which only self-signed servers need. */
export const pinnedTunnel: PinnedTunnel | null =
  requireOptionalNativeModule<PinnedTunnel>('PinnedTunnel')
