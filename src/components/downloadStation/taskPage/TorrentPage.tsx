import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import TabStrip from '@/components/common/TabStrip'
import { useCore } from '@/context/useCore'
import { isComplete } from '@/lib/downloadStation/taskRules'
import { describeError } from '@/lib/errors'
import { describeUnreadable } from '@/lib/format'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { DetailedServerTask } from '@/types/downloadStation'
import type { Peer, TorrentFile, Tracker } from '@/types/taskDetails'

import SourceRow from './SourceRow'
import TaskOverview from './TaskOverview'
import TorrentFileRow from './TorrentFileRow'
import { useFileChoice } from './useFileChoice'
import { useOpenDownload } from './useOpenDownload'

interface Props {
  task: DetailedServerTask
}

const SECTIONS = ['Files', 'Trackers', 'Peers'] as const

type Section = (typeof SECTIONS)[number]
type Row = TorrentFile | Tracker | Peer

const EMPTY_NOTES: Record<Section, string> = {
  Files:
    'Download Station lists the files once it knows them, and may do so only while the torrent runs.',
  Trackers: 'No tracker is listed. A torrent that is not running shows none.',
  Peers: 'Nobody is connected.',
}

/** A torrent can have thousands of files, so the whole page is one list. */
export default function TorrentPage({ task }: Props) {
  const { toasts } = useCore()
  const [section, setSection] = useState<Section>('Files')
  const { files, unreadableCount, error, setPriority } = useFileChoice(
    task,
    useIsFocused() && section === 'Files',
  )
  const open = useOpenDownload(task)
  const rows: Record<Section, Row[] | undefined> = {
    Files: files,
    Trackers: task.trackers,
    Peers: task.peers,
  }
  const gap = {
    Files: describeUnreadable(unreadableCount, 'file'),
    Trackers: describeUnreadable(task.unreadableTrackerCount, 'tracker'),
    Peers: describeUnreadable(task.unreadablePeerCount, 'peer'),
  }[section]

  function renderRow({ item }: { item: Row }) {
    if (!('priority' in item)) return <SourceRow source={item} />
    const isSaved = isComplete(task) && item.priority !== 'skip'
    return (
      <TorrentFileRow
        file={item}
        isChangeable={task.status !== 'finished' && item.index !== null}
        onChange={(priority) => setPriority(item, priority)}
        onOpen={isSaved ? () => open(item.name).catch(toasts.showError) : undefined}
      />
    )
  }

  const header = (
    <>
      <View style={styles.overview}>
        <TaskOverview task={task} />
      </View>
      <TabStrip
        tabs={SECTIONS.map((name) => ({ value: name, label: name, count: rows[name]?.length }))}
        value={section}
        onChange={setSection}
      />
      {gap && <Banner message={gap} style={styles.gap} />}
    </>
  )
  const unreadNote = error ? describeError(error) : 'Reading the files…'
  return (
    <View style={styles.column}>
      <FlashList
        data={rows[section]}
        renderItem={renderRow}
        getItemType={() => section}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          gap ? null : (
            <AppText tone="inkSoft" style={styles.empty}>
              {rows[section] ? EMPTY_NOTES[section] : unreadNote}
            </AppText>
          )
        }
        contentContainerStyle={styles.list}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, flex: 1 },
  list: { paddingBottom: 24 },
  overview: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  gap: { marginHorizontal: GUTTER, marginVertical: 8 },
  empty: { padding: 24, textAlign: 'center' },
})
