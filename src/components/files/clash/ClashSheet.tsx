import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import SettingSwitch from '@/components/common/SettingSwitch'
import FactList from '@/components/files/details/FactList'
import { useLocale } from '@/context/useLocale'
import { describeEntry, quoteName } from '@/lib/files/describeEntry'
import { parentOf } from '@/lib/files/paths'
import { describeCount, describeNumber } from '@/lib/format'
import type { ClashAnswer, ClashQuestion, NameClashChoice } from '@/types/clashes'

interface Props {
  question: ClashQuestion
  onClose: (answer?: ClashAnswer) => void
}

const LABELS: Record<NameClashChoice, string> = {
  keepBoth: 'Keep both',
  newFolder: 'Into a new folder',
  skip: 'Skip',
  merge: 'Merge',
  replace: 'Replace',
}

export default function ClashSheet({ question, onClose }: Props) {
  const locale = useLocale()
  const { existing, incoming, choices, othersLeft, isOneDecision } = question
  const [appliesToAll, setAppliesToAll] = useState(false)

  const buttons = (
    <View style={styles.buttons}>
      {choices.map((choice, index) => (
        <Button
          key={choice}
          label={LABELS[choice]}
          look={index === 0 ? 'filled' : 'tinted'}
          onPress={() => onClose({ choice, appliesToAll })}
          style={styles.button}
        />
      ))}
      <Button label="Cancel" look="plain" onPress={onClose} style={styles.button} />
    </View>
  )
  return (
    <BottomSheet title="Name already in use" onDismiss={onClose} footer={buttons}>
      <AppText variant="row">{describeClash(question)}</AppText>
      {incoming && (
        <FactList
          facts={[
            { label: 'Existing', value: describeEntry(existing, locale) },
            { label: 'New', value: describeEntry(incoming, locale) },
          ]}
        />
      )}
      {choices.includes('replace') && (
        <AppText variant="hint" tone="inkSoft">
          {existing.isDir || isOneDecision
            ? 'Replace adds what is missing, and overwrites files of the same name for good.'
            : 'Replace overwrites the existing file for good.'}
        </AppText>
      )}
      {choices.includes('merge') && (
        <AppText variant="hint" tone="inkSoft">
          Merge adds only what is missing.
        </AppText>
      )}
      {othersLeft > 0 && !isOneDecision && (
        <SettingSwitch
          label="Apply to all"
          hint={`Do the same for ${describeCount(othersLeft, 'more item')}`}
          value={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
    </BottomSheet>
  )
}

function describeClash({ existing, othersLeft, isOneDecision, isOnItsWay }: ClashQuestion): string {
  if (isOnItsWay) return `${quoteName(existing.path)} is already on its way to this folder.`
  const clash = `${quoteName(parentOf(existing.path))} already holds ${quoteName(existing.path)}`
  const namesOthers = isOneDecision && othersLeft > 0
  return namesOthers
    ? `${clash} and ${describeNumber(othersLeft)} more of these items.`
    : `${clash}.`
}

const styles = StyleSheet.create({
  // In one column, the buttons would push Apply to all out of sight on a small phone.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 136 },
})
