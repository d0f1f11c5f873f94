import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function SharedLinksScreen() {
  return (
    <Screen>
      <EmptyState glyph="link" title="Nothing here yet" />
    </Screen>
  )
}
