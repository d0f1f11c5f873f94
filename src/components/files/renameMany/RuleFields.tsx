import { StyleSheet, useWindowDimensions, View } from 'react-native'

import AppText from '@/components/common/AppText'
import SegmentedControl from '@/components/common/SegmentedControl'
import SettingSwitch from '@/components/common/SettingSwitch'
import TextField from '@/components/common/TextField'
import { problemWithStart, type RenameRule } from '@/lib/files/renameRules'
import { describeCount } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'

interface Props {
  rule: RenameRule
  subtitleCount: number
  onChange: (change: Partial<RenameRule>) => void
}

type TextKey = Exclude<keyof RenameRule, 'mode' | 'includesSubtitles'>

const MODES: { value: RenameRule['mode']; label: string }[] = [
  { value: 'replace', label: 'Replace' },
  { value: 'add', label: 'Add text' },
  { value: 'number', label: 'Number' },
]

const FIELD_WIDTH = 110

const HINTS = {
  replace: 'Letter case does not matter. Extensions stay.',
  add: 'Extensions stay.',
  number: 'In the order in which you selected them. Extensions stay.',
}

/** The two fields stand side by side, so that some new names still show above the keyboard. */
export default function RuleFields({ rule, subtitleCount, onChange }: Props) {
  const { fontScale } = useWindowDimensions()
  const minWidth = FIELD_WIDTH * fontScale
  const field = (key: TextKey, label: string) => (
    <View key={key} style={[key === 'start' ? styles.narrow : styles.wide, { minWidth }]}>
      <TextField
        label={label}
        value={rule[key]}
        error={key === 'start' ? problemWithStart(rule) : null}
        inputMode={key === 'start' ? 'numeric' : 'text'}
        returnKeyType="done"
        onChangeText={(text) => onChange({ [key]: text })}
      />
    </View>
  )

  return (
    <View style={styles.form}>
      <SegmentedControl
        label="How to rename"
        choices={MODES}
        value={rule.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <View style={styles.fields}>
        {rule.mode === 'replace' && [field('find', 'Find'), field('replacement', 'Replace with')]}
        {rule.mode === 'add' && [
          field('before', 'Before the name'),
          field('after', 'After the name'),
        ]}
        {rule.mode === 'number' && [
          field('name', 'New name (optional)'),
          field('start', 'Start at'),
        ]}
      </View>
      <AppText variant="hint" tone="inkSoft">
        {HINTS[rule.mode]}
      </AppText>
      {subtitleCount > 0 && (
        <SettingSwitch
          label={`Take ${describeCount(subtitleCount, 'subtitle file')} along`}
          value={rule.includesSubtitles}
          onChange={(includesSubtitles) => onChange({ includesSubtitles })}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  wide: { flex: 2 },
  narrow: { flex: 1 },
})
