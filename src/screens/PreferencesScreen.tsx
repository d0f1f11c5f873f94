import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function PreferencesScreen() {
  return (
    <Screen>
      <EmptyState glyph="settings" title="Nothing here yet" />
    </Screen>
  )
}
