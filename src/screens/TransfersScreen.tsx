import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function TransfersScreen() {
  return (
    <Screen>
      <EmptyState glyph="transfers" title="Nothing here yet" />
    </Screen>
  )
}
