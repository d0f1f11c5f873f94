import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { TidyChoices } from '@/types/tidy'

interface Props {
  serverId: string
  title?: string
  hint?: string
  choices: TidyChoices
  onChange: (choices: TidyChoices) => void
}

export default function TidyOptions({ serverId, title, hint, choices, onChange }: Props) {
  const pickFolder = useDestinationPicker()

  async function chooseFolder(): Promise<void> {
    const folder = await pickFolder({ serverId, title: 'Tidy into', startAt: choices.folder })
    if (folder) onChange({ ...choices, folder })
  }

  return (
    <View style={styles.options}>
      {!!title && (
        <AppText role="heading" variant="pageTitle">
          {title}
        </AppText>
      )}
      {!!hint && <AppText tone="inkSoft">{hint}</AppText>}
      <GroupCard style={styles.card}>
        <SettingRow glyph="folderOpen" label="Into" hint={choices.folder} onPress={chooseFolder} />
        <SettingSwitch
          label="Keep the file names"
          value={choices.keepsFileNames}
          onChange={(keepsFileNames) => onChange({ ...choices, keepsFileNames })}
        />
      </GroupCard>
    </View>
  )
}

const styles = StyleSheet.create({
  options: { ...READABLE_COLUMN, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  card: { gap: 4, paddingVertical: 8 },
})
