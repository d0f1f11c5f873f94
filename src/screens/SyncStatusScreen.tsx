import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function SyncStatusScreen() {
  return (
    <Screen>
      <EmptyState glyph="sync" title="Nothing here yet" />
    </Screen>
  )
}
