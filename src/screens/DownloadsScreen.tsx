import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'

export default function DownloadsScreen() {
  return (
    <Screen>
      <EmptyState glyph="download" title="Nothing here yet" />
    </Screen>
  )
}
