import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function ServerFormScreen() {
  return (
    <Screen>
      <EmptyState glyph="server" title="Nothing here yet" />
    </Screen>
  )
}
