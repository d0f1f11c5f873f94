import { isEqual } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import Touchable from '@/components/common/Touchable'
import { useCore } from '@/context/useCore'
import { useServers } from '@/context/useServers'
import { nameOf, ROOT } from '@/lib/files/paths'
import { joinDetails } from '@/lib/format'
import { GUTTER } from '@/theme/metrics'
import type { ServerPath } from '@/types/files'

interface Props {
  /** The folder where the items are. It comes last, as the way to its own folders. */
  origin: ServerPath
  onOpen: (folder: ServerPath) => void
}

const SHOWN = 4

/** The folders, on any server, that items were last moved or copied to. */
export default function RecentSection({ origin, onOpen }: Props) {
  const servers = useServers()
  const recent = useStore(useCore().recentFolders.store, ({ files }) => files)
  const folders = recent.filter((folder) => !isEqual(folder, origin)).slice(0, SHOWN)
  const rows = origin.path === ROOT ? folders : [...folders, origin]
  const serverNameOf = ({ serverId }: ServerPath) =>
    servers.length > 1 && servers.find(({ id }) => id === serverId)?.name

  if (rows.length === 0) return null
  return (
    <View>
      <AppText role="heading" variant="label" style={styles.heading}>
        Recent
      </AppText>
      {rows.map((folder) => (
        <Touchable
          key={folder.serverId + folder.path}
          onPress={() => onOpen(folder)}
          style={styles.row}
        >
          <View style={styles.picture}>
            <Glyph name={folder === origin ? 'folderOpen' : 'clock'} tone="accent" />
          </View>
          <View style={styles.text}>
            <AppText variant="row" numberOfLines={1}>
              {folder === origin ? 'This folder' : nameOf(folder.path)}
            </AppText>
            <AppText variant="detail" tone="inkFaint" numberOfLines={1} ellipsizeMode="middle">
              {joinDetails(serverNameOf(folder), folder.path)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  picture: { width: 44, alignItems: 'center' },
  text: { flex: 1, gap: 1, paddingHorizontal: 12, paddingVertical: 6 },
})
