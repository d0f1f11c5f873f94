import { useIsFocused } from '@react-navigation/native'
import { partition } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import CardPage from '@/components/common/CardPage'
import GroupCard from '@/components/common/GroupCard'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import { useCore } from '@/context/useCore'
import { type ServerHeadline, useServerHeadlines } from '@/context/useServerHeadlines'
import { isTrouble, worstFirst } from '@/lib/status/severity'
import { useStatus } from '@/queries/useStatus'
import { isSafeToAskAnywhere, useStatusChecks } from '@/queries/useStatusChecks'
import type { Server } from '@/types/server'
import type { SyncService } from '@/types/status'

import HealthCard from './HealthCard'
import OtherServerRow from './OtherServerRow'
import SyncServiceCard from './SyncServiceCard'
import TroubleCard from './TroubleCard'

const ALWAYS_SHOWN: SyncService[] = ['drive', 'cloudStation']
const OTHERS_MAX_AGE_MS = 30_000

interface Props {
  serverId: string
}

export default function StatusCards({ serverId }: Props) {
  const { statuses } = useCore()
  const isVisible = useIsFocused()
  const status = useStatus(serverId, isVisible)
  const [[own], others] = partition(useServerHeadlines(), ({ server }) => server.id === serverId)
  const [troubled, calm] = partition(worstFirst(others), isTrouble)

  const mayAsk = (server: Server) =>
    isSafeToAskAnywhere(server) || statuses.hasAnsweredOnThisNetwork(server.id)
  const otherServers = others.map(({ server }) => server)
  useStatusChecks(otherServers, { isVisible, maxAgeMs: OTHERS_MAX_AGE_MS, mayAsk })
  const refreshControl = usePullToRefresh(() => {
    // Not awaited, so that an unreachable server cannot keep the spinner going.
    otherServers.filter(mayAsk).forEach(({ id }) => void statuses.check(id))
    return status.refresh()
  })

  const toRow = (headline: ServerHeadline) => (
    <OtherServerRow
      key={headline.server.id}
      headline={headline}
      offersCheck={!mayAsk(headline.server)}
    />
  )
  return (
    <CardPage refreshControl={refreshControl}>
      <View style={styles.services}>
        <AppText role="heading" variant="pageTitle">
          Sync status
        </AppText>
        <TroubleCard lastKnown={own?.lastKnown} otherServers={troubled.map(toRow)} />
        {status.services
          .filter(({ service, wasInstalled }) => ALWAYS_SHOWN.includes(service) || wasInstalled)
          .map(({ service, reading }) => (
            <SyncServiceCard key={service} service={service} reading={reading} />
          ))}
      </View>
      <HealthCard serverId={serverId} readings={status} />
      {calm.length > 0 && <GroupCard title="Other servers">{calm.map(toRow)}</GroupCard>}
    </CardPage>
  )
}

const styles = StyleSheet.create({
  services: { gap: 10 },
})
