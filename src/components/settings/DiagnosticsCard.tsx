import Constants from 'expo-constants'
import { Platform, StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useCopyText } from '@/components/common/useCopyText'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { describeDiagnostic, describeDiagnosticTime, type DiagnosticEntry } from '@/lib/diagnostics'
import { describeNumber } from '@/lib/format'

const TITLE = 'Recent requests and errors'

export default function DiagnosticsCard() {
  const { diagnostics } = useCore()
  const copyText = useCopyText()
  const sheets = useSheets()

  function copy(): void {
    const heading = `Farbay ${Constants.expoConfig?.version} on ${Platform.OS} ${Platform.Version}`
    const text = [heading, ...diagnostics.latest().map(describeDiagnostic)].join('\n')
    copyText(text, 'Diagnostics copied')
  }

  function showEntries(): void {
    const newestFirst = [...diagnostics.latest()].reverse()
    void sheets.open((close) => (
      <BottomSheet title={TITLE} onDismiss={close}>
        {newestFirst.length === 0 && <AppText tone="inkSoft">Open a server first.</AppText>}
        {newestFirst.map((entry, index) => (
          <View key={index} accessible style={styles.entry}>
            <AppText variant="note">{entry.subject}</AppText>
            <AppText variant="detail" tone={entry.isFailure ? 'error' : 'inkSoft'}>
              {describeDiagnosticTime(entry)} · {entry.outcome}
            </AppText>
          </View>
        ))}
      </BottomSheet>
    ))
  }

  return (
    <GroupCard title="Diagnostics">
      <SettingRow
        glyph="list"
        label={TITLE}
        hint={summarize(diagnostics.latest())}
        onPress={showEntries}
      />
      <AppText variant="hint" tone="inkSoft">
        They hold no address, name, path, link or password, and are sent nowhere. Farbay forgets
        them when it is closed.
      </AppText>
      <Button look="tinted" glyph="copy" label="Copy diagnostics" onPress={copy} />
    </GroupCard>
  )
}

function summarize(entries: DiagnosticEntry[]): string {
  if (entries.length === 0) return 'None yet'
  const failureCount = entries.filter(({ isFailure }) => isFailure).length
  return `${describeNumber(entries.length)} kept, ${failureCount || 'none'} failed`
}

const styles = StyleSheet.create({
  entry: { gap: 2 },
})
