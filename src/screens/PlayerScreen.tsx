import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function PlayerScreen() {
  return (
    <Screen>
      <EmptyState glyph="play" title="Nothing here yet" />
    </Screen>
  )
}
