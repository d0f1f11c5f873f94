import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function PreviewScreen() {
  return (
    <Screen>
      <EmptyState glyph="image" title="Nothing here yet" />
    </Screen>
  )
}
