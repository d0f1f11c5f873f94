import Banner from '@/components/common/Banner'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useServerChoices } from '@/components/shell/useServerChoices'
import { useCore } from '@/context/useCore'
import { useServer, useSignInProblem } from '@/context/useServers'
import { defaultDestinationOn } from '@/lib/downloadStation/quickShare'
import { describeSignInProblem } from '@/lib/servers/signInProblems'
import type { ServerPath } from '@/types/files'

import RecentFolders from './RecentFolders'
import TaskFolderRow from './TaskFolderRow'

interface Props {
  destination: ServerPath
  disabled: boolean
  onChange: (destination: ServerPath) => void
}

/** The server and the folder that links will go to. Changing the server resets the folder. */
export default function DestinationCard({ destination, disabled, onChange }: Props) {
  const { servers } = useCore()
  const { showMenu } = useDialogs()
  const server = useServer(destination.serverId)
  const signInProblem = useSignInProblem(server)
  const serverChoices = useServerChoices(destination.serverId, (serverId) =>
    onChange(defaultDestinationOn(serverId, servers.store.getState().quickShare)),
  )

  return (
    <>
      <GroupCard>
        <SettingRow
          glyph="server"
          label="Server"
          hint={server?.name ?? 'Deleted. Choose another.'}
          disabled={disabled}
          onPress={() => showMenu({ title: 'Server', actions: serverChoices })}
        />
        <TaskFolderRow
          destination={destination}
          disabled={disabled || !server}
          onChange={onChange}
        />
        <RecentFolders destination={destination} disabled={disabled} onChange={onChange} />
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
