import { ScrollView, StyleSheet } from 'react-native'

import TabStrip from '@/components/common/TabStrip'
import { useServers } from '@/context/useServers'
import { ROOT } from '@/lib/files/paths'
import { AGES, KINDS, ORDERS, SIZES } from '@/lib/search/searchFilters'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { SearchFilters } from '@/types/search'

import FilterChip from './FilterChip'

interface Props {
  folderPath: string
  filters: SearchFilters
  onChange: (change: Partial<SearchFilters>) => void
}

export default function FilterBar({ folderPath, filters, onChange }: Props) {
  const hasOtherServers = useServers().length > 1
  const places = [
    { value: false, label: folderPath === ROOT ? 'This server' : 'This folder' },
    { value: true, label: 'All servers' },
  ]
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {hasOtherServers && (
          <FilterChip
            name="Where"
            glyph="server"
            choices={places}
            value={filters.isOnAllServers}
            onChange={(isOnAllServers) => onChange({ isOnAllServers })}
          />
        )}
        {filters.kind !== 'folder' && (
          <FilterChip
            name="Size"
            glyph="file"
            choices={SIZES}
            value={filters.size}
            onChange={(size) => onChange({ size })}
          />
        )}
        <FilterChip
          name="Modified"
          glyph="clock"
          choices={AGES}
          value={filters.age}
          onChange={(age) => onChange({ age })}
        />
        <FilterChip
          name="Sort"
          glyph="sort"
          choices={ORDERS}
          value={filters.order}
          onChange={(order) => onChange({ order })}
        />
      </ScrollView>
      <TabStrip tabs={KINDS} value={filters.kind} onChange={(kind) => onChange({ kind })} />
    </>
  )
}

const styles = StyleSheet.create({
  strip: { ...READABLE_COLUMN, flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
})
