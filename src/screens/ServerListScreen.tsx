import Screen from '@/components/common/Screen'
import SettingRow from '@/components/common/SettingRow'
import TopBar from '@/components/common/TopBar'
import { useServers } from '@/context/useServers'
import { useShowFolder } from '@/context/useShowFolder'
import { ROOT } from '@/lib/files/paths'

export default function ServerListScreen() {
  const servers = useServers()
  const showFolder = useShowFolder()
  return (
    <Screen>
      <TopBar title="Servers" />
      {servers.map(({ id, name }) => (
        <SettingRow
          key={id}
          glyph="server"
          label={name}
          onPress={() => showFolder({ serverId: id, path: ROOT })}
        />
      ))}
    </Screen>
  )
}
