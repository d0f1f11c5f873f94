import CardPage from '@/components/common/CardPage'
import GroupCard from '@/components/common/GroupCard'
import Screen from '@/components/common/Screen'
import SettingRow from '@/components/common/SettingRow'
import TopBar from '@/components/common/TopBar'
import AppearanceSetting from '@/components/settings/AppearanceSetting'
import AppLockCard from '@/components/settings/AppLockCard'
import CloudSyncCard from '@/components/settings/CloudSyncCard'
import ServerListCard from '@/components/settings/ServerListCard'
import ThumbnailCacheRow from '@/components/settings/ThumbnailCacheRow'
import TransfersCard from '@/components/settings/TransfersCard'
import QuickShareCard from '@/components/share/QuickShareCard'
import TransfersButton from '@/components/transfers/TransfersButton'
import { useRootNavigation } from '@/context/useRootNavigation'

/** The Settings tab. It needs neither a server nor a network. */
export default function PreferencesScreen() {
  const navigation = useRootNavigation()
  return (
    <Screen>
      <TopBar title="Settings">
        <TransfersButton />
      </TopBar>
      <CardPage>
        <QuickShareCard />
        <TransfersCard />
        <CloudSyncCard />
        <ServerListCard />
        <AppLockCard />
        <AppearanceSetting />
        <GroupCard title="App">
          <ThumbnailCacheRow />
          <SettingRow
            glyph="info"
            label="About"
            hint="Version, privacy and licences"
            onPress={() => navigation.navigate('About')}
          />
        </GroupCard>
      </CardPage>
    </Screen>
  )
}
