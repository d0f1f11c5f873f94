import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import TextField from '@/components/common/TextField'
import { useCore } from '@/context/useCore'
import { MAX_LINKS, readLines, type SkippedLine, withoutTitles } from '@/lib/downloadStation/links'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import type { ServerPath } from '@/types/files'

import DestinationCard from './DestinationCard'
import LineResults from './LineResults'
import SlowSendingNote from './SlowSendingNote'
import { useSending } from './useSending'
import { useTorrentPicker } from './useTorrentPicker'

interface Props {
  initialDestination: ServerPath
  initialText?: string
  /** What the user has to do with the initial text. */
  notice?: string
  onClose: () => void
}

export default function AddTaskSheet(props: Props) {
  const { initialDestination, initialText = '', notice, onClose } = props
  const { services, toasts, downloadStation } = useCore()
  const sending = useSending(initialDestination)
  const torrent = useTorrentPicker(sending)
  const [text, setText] = useState(initialText)
  const [skippedLines, setSkippedLines] = useState<SkippedLine[]>([])
  const wasDismissed = useRef(false)
  const isAdding = sending.isBusy && !torrent.isUploading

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

    const { skipped } = readLines(text)
    const failed = failedLinks(outcome)
    // The box has gone, so the share sheet takes over the links that would otherwise be lost.
    if (wasDismissed.current && failed.length > 0) downloadStation.shares.receive(failed.join('\n'))
    if (failed.length === 0 && skipped.length === 0) return onClose()
    setSkippedLines(skipped)
    // What went through leaves the box, so that trying again repeats none of it.
    setText([...failed, ...skipped.map(({ line }) => line)].join('\n'))
  }

  async function addTorrent(): Promise<void> {
    const wasSent = await torrent.pick()
    if (wasSent && !text.trim()) onClose()
  }

  function dismiss(): void {
    wasDismissed.current = true
    onClose()
  }

  const isOnlySkippedLeft = text === skippedLines.map(({ line }) => line).join('\n')
  const isDone = sending.results.length > 0 && isOnlySkippedLeft
  const button = isDone ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Add" isBusy={isAdding} disabled={sending.isBusy} onPress={add} />
  )
  return (
    <BottomSheet
      title="Add task"
      // Links that are being sent are in the outbox, so closing would not discard them.
      hasUnsavedText={text.trim() !== initialText && !isAdding && !isDone}
      onDismiss={dismiss}
      footer={button}
    >
      {!!notice && <Banner glyph="key" message={notice} />}
      {isAdding && <SlowSendingNote />}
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
          disabled={sending.isBusy}
          onPress={() => addTorrent().catch(toasts.showError)}
          style={styles.source}
        />
      </View>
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
