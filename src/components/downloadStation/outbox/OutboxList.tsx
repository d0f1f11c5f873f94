import { ScrollView, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useCore } from '@/context/useCore'
import { idleEntries } from '@/stores/downloadStation/outboxStore'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'

import OutboxCard from './OutboxCard'

/** Shows the links of every server, so that none waits where the user does not look. */
export default function OutboxList() {
  const entries = useStore(useCore().downloadStation.outbox.store, useShallow(idleEntries))
  if (entries.length === 0) return null
  return (
    <ScrollView aria-label="Outbox" style={styles.frame} contentContainerStyle={styles.cards}>
      {entries.map((entry) => (
        <OutboxCard key={entry.id} entry={entry} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: { ...READABLE_COLUMN, flexGrow: 0, flexShrink: 0, maxHeight: '32%', marginBottom: 8 },
  cards: { gap: 8, paddingHorizontal: GUTTER },
})
