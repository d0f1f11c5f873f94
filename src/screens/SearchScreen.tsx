import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function SearchScreen() {
  return (
    <Screen>
      <EmptyState glyph="search" title="Nothing here yet" />
    </Screen>
  )
}
