import Banner from '@/components/common/Banner'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useQuestions } from '@/components/common/useQuestions'
import { useServerChoices } from '@/components/shell/useServerChoices'
import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { defaultPlaceOn } from '@/lib/downloads/quickShare'
import type { Place } from '@/types/files'

import TaskFolderRow from './TaskFolderRow'

interface Props {
  place: Place
  disabled: boolean
  onChange: (place: Place) => void
}

/** The server and the folder that links will go to. Another server brings its own folder. */
export default function PlaceCard({ place, disabled, onChange }: Props) {
  const { servers } = useCore()
  const { offer } = useQuestions()
  const server = useServer(place.serverId)
  const needsPassword = useNeedsPassword(server)
  const serverChoices = useServerChoices(place.serverId, (serverId) =>
    onChange(defaultPlaceOn(serverId, servers.store.getState().quickShare)),
  )

  return (
    <>
      <GroupCard>
        <SettingRow
          glyph="server"
          label="Server"
          hint={server?.name ?? 'Deleted. Choose another.'}
          disabled={disabled}
          onPress={() => offer({ title: 'Server', actions: serverChoices })}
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
