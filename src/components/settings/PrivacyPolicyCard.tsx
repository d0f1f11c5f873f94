import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import { useSheets } from '@/context/useSheets'

import { PRIVACY_POLICY } from './privacyPolicy'

const TITLE = 'Privacy policy'

export default function PrivacyPolicyCard() {
  const sheets = useSheets()

  function showPolicy(): void {
    void sheets.open((close) => (
      <BottomSheet title={TITLE} onDismiss={close}>
        {Object.entries(PRIVACY_POLICY).map(([heading, paragraphs]) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="action">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable tone="inkSoft">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </BottomSheet>
    ))
  }

  return (
    <GroupCard>
      <SettingRow
        glyph="shield"
        label={TITLE}
        hint="Farbay collects no data. It has no account, no analytics and no server of its own."
        onPress={showPolicy}
      />
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingBottom: 8 },
})
