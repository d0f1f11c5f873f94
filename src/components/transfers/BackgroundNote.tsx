import AppText from '@/components/common/AppText'
import { useCore } from '@/context/useCore'

const WITH_BACKGROUND =
  'Keep Farbay open. If you leave, only files already under way can finish, and none with a self-signed server. The rest go on when you return.'
const WITHOUT_BACKGROUND =
  'Keep Farbay open. If you leave, the system may pause transfers until you return.'

export default function BackgroundNote() {
  const { fileTransport } = useCore().services
  return (
    <AppText variant="hint" tone="inkSoft">
      {fileTransport.runsInBackground ? WITH_BACKGROUND : WITHOUT_BACKGROUND}
    </AppText>
  )
}
