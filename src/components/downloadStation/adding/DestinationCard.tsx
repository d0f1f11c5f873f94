import Banner from '@/components/common/Banner'
import GroupCard from '@/components/common/GroupCard'
import ServerChoiceRow from '@/components/shell/ServerChoiceRow'
import { useCore } from '@/context/useCore'
import { useServer, useSignInProblem } from '@/context/useServers'
import { defaultDestinationOn } from '@/lib/downloadStation/quickShare'
import { describeSignInProblem } from '@/lib/servers/signInProblems'
import type { ServerPath } from '@/types/files'

import RecentFolderChips from './RecentFolderChips'
import TaskFolderRow from './TaskFolderRow'

interface Props {
  destination: ServerPath
  disabled: boolean
  onChange: (destination: ServerPath) => void
}

/** The server and the folder that links will go to. Changing the server resets the folder. */
export default function DestinationCard({ destination, disabled, onChange }: Props) {
  const { servers } = useCore()
  const server = useServer(destination.serverId)
  const signInProblem = useSignInProblem(server)
  const chooseServer = (serverId: string) =>
    onChange(defaultDestinationOn(serverId, servers.store.getState().quickShare))

  return (
    <>
      <GroupCard>
        <ServerChoiceRow
          serverId={destination.serverId}
          disabled={disabled}
          onChoose={chooseServer}
        />
        <TaskFolderRow
          destination={destination}
          disabled={disabled || !server}
          onChange={onChange}
        />
        <RecentFolderChips destination={destination} disabled={disabled} onChange={onChange} />
      </GroupCard>
      {signInProblem && (
        <Banner
          glyph="key"
          message={`${describeSignInProblem(signInProblem)} Links wait in Downloads until you sign in to this server.`}
        />
      )}
    </>
  )
}
