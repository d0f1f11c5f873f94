import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import Constants from 'expo-constants'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import CardPage from '@/components/common/CardPage'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import DiagnosticsCard from '@/components/settings/DiagnosticsCard'
import LicenceList from '@/components/settings/LicenceList'
import PrivacyPolicyCard from '@/components/settings/PrivacyPolicyCard'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'About'>

export default function AboutScreen({ navigation }: Props) {
  return (
    <Screen>
      <TopBar title="About" onBack={navigation.goBack} />
      <CardPage>
        <View style={styles.identity}>
          <Image source={require('../../assets/icon.png')} style={styles.icon} />
          <AppText variant="pageTitle">Farbay</AppText>
          <AppText selectable tone="inkSoft">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
        <PrivacyPolicyCard />
        <AppText variant="hint" tone="inkSoft">
          Farbay is not affiliated with Synology. Synology, DSM and QuickConnect are trademarks of
          Synology Inc.
        </AppText>
        <DiagnosticsCard />
        <LicenceList />
      </CardPage>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2 },
  icon: { width: 80, height: 80, marginVertical: 8, borderRadius: 18 },
})
