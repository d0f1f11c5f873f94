import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import GroupCard from '@/components/common/GroupCard'
import Touchable from '@/components/common/Touchable'
import { useSheets } from '@/context/useSheets'

import licences from './licences.json'
import VlcNotice from './VlcNotice'

/** `npm run licences` writes the list from the app's bundles. */
export default function LicenceList() {
  const sheets = useSheets()

  function show({ name, textIndex }: (typeof licences.libraries)[number]): void {
    void sheets.open((close) => (
      <BottomSheet title={name} onDismiss={close}>
        <AppText selectable variant="hint" tone="inkSoft">
          {licences.texts[textIndex]}
        </AppText>
      </BottomSheet>
    ))
  }

  return (
    <>
      <VlcNotice />
      <GroupCard title="Open-source licences" style={styles.card}>
        {licences.libraries.map((library) => (
          <Touchable key={library.name} onPress={() => show(library)} style={styles.row}>
            <AppText tone="accent" style={styles.name}>
              {library.name}
            </AppText>
            <AppText variant="hint" tone="inkSoft">
              {library.licence}
            </AppText>
          </Touchable>
        ))}
      </GroupCard>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
})
