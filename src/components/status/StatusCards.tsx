import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import CardPage from '@/components/common/CardPage'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import { useOtherServers } from '@/queries/useOtherServers'
import { useStatus } from '@/queries/useStatus'

import HealthCard from './HealthCard'
import OtherServersCard from './OtherServersCard'
import SyncServiceCard from './SyncServiceCard'

interface Props {
  serverId: string
}

export default function StatusCards({ serverId }: Props) {
  const isVisible = useIsFocused()
  const status = useStatus(serverId, isVisible)
  const others = useOtherServers(serverId, isVisible)
  const refreshControl = usePullToRefresh(() => {
    others.refresh()
    return status.refresh()
  })

  return (
    <CardPage refreshControl={refreshControl}>
      <View style={styles.services}>
        <AppText role="heading" variant="pageTitle">
          Sync status
        </AppText>
        <SyncServiceCard service="drive" reading={status.drive} />
        <SyncServiceCard service="cloudStation" reading={status.cloudStation} />
        {status.cloudSync.data?.installed && (
          <SyncServiceCard service="cloudSync" reading={status.cloudSync} />
        )}
      </View>
      <HealthCard readings={status} />
      {others.lines.length > 0 && <OtherServersCard lines={others.lines} />}
    </CardPage>
  )
}

const styles = StyleSheet.create({
  services: { gap: 10 },
})
