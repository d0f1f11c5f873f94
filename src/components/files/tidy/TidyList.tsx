import { FlashList } from '@shopify/flash-list'
import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import LabelWithHint from '@/components/common/LabelWithHint'
import { REASONS_TO_LEAVE } from '@/lib/files/tidy/describeTidy'
import { describeNumber } from '@/lib/format'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { LeftAlone, PlannedEpisode, PlannedSeries, TidyPlan } from '@/types/tidy'

import EpisodeRow from './EpisodeRow'
import SeriesRow from './SeriesRow'

interface Props {
  plan: TidyPlan
  /** The paths of the videos that the user has taken out. */
  unticked: Set<string>
  header: ReactElement
  onToggle: (path: string) => void
  onRenameSeries: (id: string, name: string) => void
}

type Row =
  | { kind: 'series'; key: string; series: PlannedSeries }
  | { kind: 'episode'; key: string; episode: PlannedEpisode }
  | { kind: 'heading'; key: string }
  | { kind: 'leftAlone'; key: string; item: LeftAlone }

/** Each series with its episodes, and then what is left alone. */
export default function TidyList({ plan, unticked, header, onToggle, onRenameSeries }: Props) {
  const rows = useMemo(() => rowsOf(plan), [plan])

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'series':
        return (
          <SeriesRow series={row.series} onRename={(name) => onRenameSeries(row.series.id, name)} />
        )
      case 'episode': {
        const { path } = row.episode.entry
        return (
          <EpisodeRow
            episode={row.episode}
            isTicked={!unticked.has(path)}
            onToggle={() => onToggle(path)}
          />
        )
      }
      case 'heading':
        return (
          <AppText role="heading" variant="section" style={styles.heading}>
            Left alone ({describeNumber(plan.leftAlone.length)})
          </AppText>
        )
      case 'leftAlone':
        return (
          <View accessible style={styles.leftAlone}>
            <LabelWithHint
              variant="body"
              label={row.item.entry.name}
              hint={REASONS_TO_LEAVE[row.item.reason]}
            />
          </View>
        )
    }
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

function rowsOf({ series, leftAlone }: TidyPlan): Row[] {
  const planned = series.flatMap((each): Row[] => [
    { kind: 'series', key: each.id, series: each },
    ...each.episodes.map((episode): Row => ({ kind: 'episode', key: episode.entry.path, episode })),
  ])
  if (leftAlone.length === 0) return planned
  return [
    ...planned,
    { kind: 'heading', key: 'Left alone' },
    ...leftAlone.map((item): Row => ({ kind: 'leftAlone', key: item.entry.path, item })),
  ]
}

const styles = StyleSheet.create({
  list: { ...READABLE_COLUMN, flex: 1 },
  content: { paddingBottom: GUTTER },
  heading: { paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 4 },
  leftAlone: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingVertical: 8 },
})
