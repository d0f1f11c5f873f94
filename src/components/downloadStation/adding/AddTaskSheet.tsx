import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import TextField from '@/components/common/TextField'
import { useCore } from '@/context/useCore'
import { MAX_LINKS, readLines, type SkippedLine, withoutTitles } from '@/lib/downloadStation/links'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import type { ServerPath } from '@/types/files'

import DestinationCard from './DestinationCard'
import LineResults from './LineResults'
import { useSending } from './useSending'
import { useTorrentPicker } from './useTorrentPicker'

interface Props {
  initialDestination: ServerPath
  onClose: () => void
}

export default function AddTaskSheet({ initialDestination, onClose }: Props) {
  const { services, toasts, downloadStation } = useCore()
  const sending = useSending(initialDestination)
  const torrent = useTorrentPicker()
  const [text, setText] = useState('')
  const [skippedLines, setSkippedLines] = useState<SkippedLine[]>([])

  async function paste(): Promise<void> {
    const pasted = withoutTitles(await services.pasteboard.read())
    if (pasted) setText((typed) => `${typed.trim()}\n${pasted}`.trim())
    else toasts.show('There is no text to paste')
  }

  async function add(): Promise<void> {
    const outcome = await sending.submit((destination) =>
      downloadStation.outbox.send(destination, readLines(text).links),
    )
    if (!outcome) return

    const { links, skipped } = readLines(text)
    const failed = failedLinks(outcome)
    if (failed.length === 0 && skipped.length === 0) return onClose()
    setSkippedLines(skipped)
    // Only failed links stay, so that trying again repeats nothing that went through.
    if (links.length > 0) setText(failed.join('\n'))
  }

  async function addTorrent(): Promise<void> {
    const wasSent = await torrent.pick(sending.destination)
    if (wasSent && !text.trim()) onClose()
  }

  const isDone = sending.results.length > 0 && text === ''
  const button = isDone ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Add" isBusy={sending.isBusy} onPress={add} />
  )
  return (
    <BottomSheet
      title="Add task"
      hasUnsavedText={text.trim() !== ''}
      onDismiss={onClose}
      footer={button}
    >
      <LineResults results={sending.results} skipped={skippedLines} />
      <TextField
        multiline
        label="Links"
        hint={`One web, FTP or magnet link on each line, up to ${MAX_LINKS}.`}
        placeholder="https://…"
        editable={!sending.isBusy}
        error={sending.error}
        value={text}
        onChangeText={setText}
        style={styles.lines}
      />
      <View style={styles.sources}>
        <Button
          look="tinted"
          glyph="paste"
          label="Paste"
          disabled={sending.isBusy}
          onPress={() => paste().catch(toasts.showError)}
          style={styles.source}
        />
        <Button
          look="tinted"
          glyph="file"
          label=".torrent file"
          isBusy={torrent.isUploading}
          onPress={addTorrent}
          style={styles.source}
        />
      </View>
      <ErrorText message={torrent.error} />
      <DestinationCard
        destination={sending.destination}
        disabled={sending.isBusy}
        onChange={sending.setDestination}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  lines: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  source: { flexGrow: 1 },
})
