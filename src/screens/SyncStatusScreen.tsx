import Screen from '@/components/common/Screen'
import ServerBar from '@/components/shell/ServerBar'
import ServerContent from '@/components/shell/ServerContent'
import StatusCards from '@/components/status/StatusCards'
import { useActiveServer } from '@/context/useServers'

export default function SyncStatusScreen() {
  const server = useActiveServer()
  return (
    <Screen>
      <ServerBar />
      <ServerContent serverId={server?.id}>
        {server && <StatusCards key={server.id} serverId={server.id} />}
      </ServerContent>
    </Screen>
  )
}
