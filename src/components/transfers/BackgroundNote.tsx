import { useStore } from 'zustand'

import AppText from '@/components/common/AppText'
import { useCore } from '@/context/useCore'
import type { Services } from '@/types/services'

/** Says what becomes of the transfers when the user leaves the app. */
export default function BackgroundNote() {
  const { services, transfers } = useCore()
  const { isPaused, isWifiOnly } = useStore(transfers.gate.store)
  if (isPaused) return null
  return (
    <AppText variant="hint" tone="inkSoft">
      {describeLeaving(services, isWifiOnly)}
    </AppText>
  )
}

function describeLeaving({ backgroundWork, fileTransport }: Services, isWifiOnly: boolean): string {
  if (backgroundWork) {
    return 'Transfers go on while you use other apps. Swiping Farbay away stops them until you return.'
  }
  if (fileTransport.runsInBackground && !isWifiOnly) {
    return 'Keep Farbay open. If you leave, only files already under way can finish, and none with a self-signed server. The rest go on when you return.'
  }
  return 'Keep Farbay open. If you leave, the system may pause transfers until you return.'
}
