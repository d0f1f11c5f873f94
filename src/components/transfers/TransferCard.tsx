import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import GroupCard from '@/components/common/GroupCard'
import { useServer } from '@/context/useServers'
import { useTransfer } from '@/context/useTransfers'
import { parentOf } from '@/lib/files/paths'
import { joinDetails } from '@/lib/format'
import { nameOfTransfer } from '@/lib/transfers/transfer'

import TransferButtons from './TransferButtons'
import TransferProgress from './TransferProgress'

interface Props {
  id: string
}

/** Each card subscribes to its own transfer, so that progress renders no other card again. */
export default function TransferCard({ id }: Props) {
  const transfer = useTransfer(id)
  const server = useServer(transfer?.serverId)
  if (!transfer) return null

  const isUpload = transfer.direction === 'up'
  return (
    <GroupCard style={styles.card}>
      <View style={styles.head}>
        <Glyph name={isUpload ? 'upload' : 'download'} size={22} tone="accent" />
        <View style={styles.names}>
          <AppText variant="label" numberOfLines={2}>
            {nameOfTransfer(transfer)}
          </AppText>
          <AppText variant="detail" tone="inkSoft" numberOfLines={1} ellipsizeMode="middle">
            {joinDetails(
              `${isUpload ? 'To' : 'From'} ${server?.name ?? 'a deleted server'}`,
              parentOf(transfer.remotePath),
            )}
          </AppText>
        </View>
        <TransferButtons transfer={transfer} />
      </View>
      <TransferProgress transfer={transfer} />
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, paddingTop: 6 },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  names: { flex: 1, gap: 2, paddingLeft: 12, paddingVertical: 4 },
})
