import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import FileName from '@/components/common/FileName'
import Glyph from '@/components/common/Glyph'
import GroupCard from '@/components/common/GroupCard'
import { useServer } from '@/context/useServers'
import { useTransfer } from '@/context/useTransfers'
import { parentOf } from '@/lib/files/paths'
import { joinDetails } from '@/lib/format'
import { nameOfTransfer } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import TransferButtons from './TransferButtons'
import TransferProgress from './TransferProgress'

const GLYPHS = { up: 'upload', down: 'download', across: 'transfers' } as const

interface Props {
  id: string
}

/** Each card subscribes to its own transfer, so that progress renders no other card again. */
export default function TransferCard({ id }: Props) {
  const transfer = useTransfer(id)
  const server = useServer(transfer?.serverId)
  const receiver = useServer(transfer?.tree?.target?.serverId)
  if (!transfer) return null

  return (
    <GroupCard style={styles.card}>
      <View style={styles.head}>
        <Glyph name={GLYPHS[transfer.direction]} size={22} tone="accent" />
        <FileName variant="label" maxLines={2} style={styles.name}>
          {nameOfTransfer(transfer)}
        </FileName>
        <TransferButtons transfer={transfer} />
      </View>
      <AppText variant="detail" tone="inkSoft" numberOfLines={1} ellipsizeMode="middle">
        {describeWay(transfer, server?.name, receiver?.name)}
      </AppText>
      <TransferProgress transfer={transfer} />
    </GroupCard>
  )
}

function describeWay(
  { direction, remotePath, tree }: Transfer,
  server = 'a deleted server',
  receiver = 'a deleted server',
): string {
  if (tree?.target) return joinDetails(`${server} to ${receiver}`, parentOf(tree.target.path))
  return joinDetails(`${direction === 'up' ? 'To' : 'From'} ${server}`, parentOf(remotePath))
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, paddingTop: 2 },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  name: { flex: 1, marginLeft: 10, marginVertical: 4 },
})
