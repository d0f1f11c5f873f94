import Banner from '@/components/common/Banner'
import { useHasElapsed } from '@/components/common/useHasElapsed'

const SLOW_AFTER_MS = 4000

/** Render it while links are being sent. It shows once that has taken a few seconds. */
export default function SlowSendingNote() {
  const isSlow = useHasElapsed(SLOW_AFTER_MS)

  if (!isSlow) return null
  return (
    <Banner
      glyph="clock"
      message="The server is slow to answer. You can close this, and sending goes on in Downloads."
    />
  )
}
