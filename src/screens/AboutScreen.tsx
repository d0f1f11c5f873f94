import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function AboutScreen() {
  return (
    <Screen>
      <EmptyState glyph="info" title="Nothing here yet" />
    </Screen>
  )
}
