import Banner from '@/components/common/Banner'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useServerChoices } from '@/components/shell/useServerChoices'
import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { defaultDestinationOn } from '@/lib/downloadStation/quickShare'
import type { ServerPath } from '@/types/files'

import TaskFolderRow from './TaskFolderRow'

interface Props {
  place: ServerPath
  disabled: boolean
  onChange: (place: ServerPath) => void
}

/** The server and the folder that links will go to. Another server brings its own folder. */
export default function DestinationCard({ place, disabled, onChange }: Props) {
  const { servers } = useCore()
  const { showMenu } = useDialogs()
  const server = useServer(place.serverId)
  const needsPassword = useNeedsPassword(server)
  const serverChoices = useServerChoices(place.serverId, (serverId) =>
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
        <TaskFolderRow place={place} disabled={disabled || !server} onChange={onChange} />
      </GroupCard>
      {needsPassword && (
        <Banner
          glyph="key"
          message="Password needed. Links wait in Downloads until you sign in to this server."
        />
      )}
    </>
  )
}
