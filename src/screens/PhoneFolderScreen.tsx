import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import GlyphButton from '@/components/common/GlyphButton'
import LoadingState from '@/components/common/LoadingState'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import MiniPlayerLayout from '@/components/music/MiniPlayerLayout'
import PhoneEntryList from '@/components/phone/PhoneEntryList'
import SortSheet from '@/components/phone/SortSheet'
import TransfersButton from '@/components/transfers/TransfersButton'
import { useSheets } from '@/context/useSheets'
import { describeError } from '@/lib/errors'
import { nameOf } from '@/lib/files/paths'
import { describeCount, describeSize, joinDetails } from '@/lib/format'
import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'
import { usePhoneFolder, usePhoneSpace } from '@/queries/usePhoneFiles'
import { PHONE_SOURCE_ID } from '@/stores/phone/phoneSource'
import { GUTTER } from '@/theme/metrics'
import type { LocalPath } from '@/types/localFiles'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'PhoneFolder'>

/** "On this phone", or one folder in it. It needs neither a server nor a network. */
export default function PhoneFolderScreen({ route, navigation }: Props) {
  const { path } = route.params
  const folder = { serverId: PHONE_SOURCE_ID, path: path ?? DOWNLOADS_FOLDER }
  const sheets = useSheets()
  return (
    <Screen>
      <TopBar title={path ? nameOf(path) : 'On this phone'} onBack={navigation.goBack}>
        <GlyphButton
          glyph="sort"
          label="Sort"
          onPress={() => sheets.open((close) => <SortSheet folder={folder} onClose={close} />)}
        />
        <TransfersButton />
      </TopBar>
      <MiniPlayerLayout>
        <Content folder={folder.path} />
      </MiniPlayerLayout>
    </Screen>
  )
}

interface ContentProps {
  folder: LocalPath
}

function Content({ folder }: ContentProps) {
  const { data: entries, error, refetch } = usePhoneFolder(folder)
  const { data: space, refetch: measureAgain } = usePhoneSpace(folder)
  const refresh = async () => void (await Promise.all([refetch(), measureAgain()]))
  const refreshControl = usePullToRefresh(refresh)

  if (error) {
    return (
      <EmptyState glyph="alert" title="Could not open this folder" hint={describeError(error)}>
        <Button look="tinted" label="Try again" onPress={refresh} />
      </EmptyState>
    )
  }
  if (!entries) return <LoadingState />
  if (entries.length === 0) {
    return (
      <EmptyState
        glyph="phone"
        title={folder === DOWNLOADS_FOLDER ? 'Nothing downloaded yet' : 'This folder is empty'}
        hint="Choose Download for a file or a folder on a server. It then opens from here, with or without a connection."
        refreshControl={refreshControl}
      />
    )
  }
  return (
    <>
      <AppText variant="hint" tone="inkSoft" style={styles.space}>
        {space
          ? joinDetails(
              describeCount(space.fileCount, 'file'),
              `${describeSize(space.bytes)} used`,
              `${describeSize(space.freeBytes)} free`,
            )
          : 'Counting…'}
      </AppText>
      <PhoneEntryList entries={entries} refreshControl={refreshControl} />
    </>
  )
}

const styles = StyleSheet.create({
  space: { paddingHorizontal: GUTTER, paddingBottom: 8 },
})
