import { useStore } from 'zustand'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import { useAskForPassword } from '@/components/servers/useAskForPassword'
import { useCore } from '@/context/useCore'
import { useSignInProblem } from '@/context/useServers'
import { hasKind } from '@/lib/api/nasError'
import { describeSignInProblem, isAboutPassword } from '@/lib/servers/signInProblems'
import type { Server } from '@/types/server'

interface Props {
  server: Server
}

/** Says why a server's transfers are waiting, if they are. */
export default function WaitingBanner({ server }: Props) {
  const { transfers, connections } = useCore()
  const waitReason = useStore(transfers.waitReasons, (reasons) => reasons[server.id])
  const noRoomReason = useStore(transfers.noRoomReasons, (reasons) => reasons[server.id])
  const reason = waitReason ?? noRoomReason
  const signInProblem = useSignInProblem(server)
  const askForPassword = useAskForPassword()
  if (!reason) return null

  if (signInProblem && isAboutPassword(signInProblem)) {
    return (
      <Banner
        glyph="key"
        message={`Waiting for ${server.name}. ${describeSignInProblem(signInProblem)}`}
      >
        <Button look="plain" label="Sign in" onPress={() => askForPassword(server)} />
      </Banner>
    )
  }
  const isUnreachable = hasKind(reason, 'unreachable', 'answerLost', 'cancelled')
  const explanation = isUnreachable ? 'Its transfers go on as soon as it answers.' : reason.message
  return (
    <Banner
      glyph={isUnreachable ? 'offline' : 'warning'}
      message={`Waiting for ${server.name}. ${explanation}`}
    >
      <Button look="plain" label="Retry" onPress={() => connections.retry(server.id)} />
    </Banner>
  )
}
