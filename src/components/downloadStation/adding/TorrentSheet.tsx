import { FlashList } from '@shopify/flash-list'
import { sumBy } from 'es-toolkit'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import CheckMark from '@/components/common/CheckMark'
import ErrorText from '@/components/common/ErrorText'
import LabelWithHint from '@/components/common/LabelWithHint'
import Touchable from '@/components/common/Touchable'
import { useCore } from '@/context/useCore'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import { describeCount, describeNumber, describeSize, joinDetails } from '@/lib/format'
import { toggled } from '@/lib/toggled'
import { GUTTER } from '@/theme/metrics'
import type { TorrentDraft } from '@/types/downloadStation'
import type { ServerPath } from '@/types/files'

import TaskFolderRow from './TaskFolderRow'
import { useSending } from './useSending'

interface Props {
  draft: TorrentDraft
  initialDestination: ServerPath
  onClose: (wasSent?: true) => void
}

/** Lets the user choose among a torrent's files before it starts. */
export default function TorrentSheet({ draft, initialDestination, onClose }: Props) {
  const { torrents } = useCore().downloadStation
  const sending = useSending(initialDestination)
  const everyIndex = () => new Set(draft.files.map(({ index }) => index))
  const [chosen, setChosen] = useState(everyIndex)

  const hasAll = chosen.size === draft.files.length
  const summary = joinDetails(
    `${describeNumber(chosen.size)} of ${describeCount(draft.files.length, 'file')}`,
    describeSize(sumBy(draft.files, ({ index, size }) => (chosen.has(index) ? size : 0))),
  )

  async function start(): Promise<void> {
    const outcome = await sending.submit((destination) =>
      torrents.start(destination, draft, [...chosen]),
    )
    if (outcome && failedLinks(outcome).length === 0) onClose(true)
  }

  const footer = (
    <>
      <TaskFolderRow
        destination={sending.destination}
        disabled={sending.isBusy}
        onChange={sending.setDestination}
      />
      <ErrorText message={sending.results.at(0)?.reason} />
      <Button
        label="Start download"
        disabled={chosen.size === 0}
        isBusy={sending.isBusy}
        onPress={start}
      />
    </>
  )
  return (
    <BottomSheet
      isTall
      title={draft.title}
      onDismiss={() => onClose(sending.isBusy || undefined)}
      footer={footer}
    >
      <View style={styles.summary}>
        <AppText variant="note" tone="inkSoft" style={styles.fill}>
          {summary}
        </AppText>
        <Button
          look="plain"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => setChosen(hasAll ? new Set() : everyIndex())}
        />
      </View>
      <FlashList
        data={draft.files}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item: { index, name, size } }) => (
          <Touchable
            role="checkbox"
            aria-checked={chosen.has(index)}
            onPress={() => setChosen(toggled(chosen, index))}
            style={styles.file}
          >
            <CheckMark isChecked={chosen.has(index)} />
            <LabelWithHint label={name} hint={describeSize(size)} />
          </Touchable>
        )}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
})
