import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import { describeNumber } from '@/lib/format'
import { type ListItem, toSections } from '@/lib/transfers/sections'
import { GUTTER, LIST_END_CLEARANCE, READABLE_COLUMN } from '@/theme/metrics'
import type { Transfer } from '@/types/transfers'

import TransferCard from './TransferCard'

// The list would otherwise follow a card as it moves from one section to the next.
const NO_SCROLL_ANCHOR = { disabled: true }

interface Props {
  transfers: Transfer[]
  header: ReactElement
}

export default function TransferSections({ transfers, header }: Props) {
  return (
    <FlashList
      data={toSections(transfers)}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  )
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item === 'string') {
    return (
      <View style={styles.item}>
        <TransferCard id={item} />
      </View>
    )
  }
  return (
    <View style={[styles.item, styles.heading]}>
      <AppText role="heading" variant="section">
        {item.title}
      </AppText>
      <AppText variant="note" tone="inkSoft">
        {describeNumber(item.count)}
      </AppText>
    </View>
  )
}

function keyOf(item: ListItem): string {
  return typeof item === 'string' ? item : item.title
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: LIST_END_CLEARANCE },
  header: { ...READABLE_COLUMN, gap: 10 },
  item: { ...READABLE_COLUMN, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingTop: 12 },
})
