import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import AddButton from '@/components/common/AddButton'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import GlyphButton from '@/components/common/GlyphButton'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import ServerCard from '@/components/servers/ServerCard'
import SwipeActions from '@/components/servers/SwipeActions'
import { useServerActions } from '@/components/servers/useServerActions'
import ServerStatusLine from '@/components/status/ServerStatusLine'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useServerHeadlines } from '@/context/useServerHeadlines'
import { useServers } from '@/context/useServers'
import { MAX_SERVERS } from '@/lib/servers/serverRecord'
import { isSafeToAskAnywhere, useStatusChecks } from '@/queries/useStatusChecks'
import { LIST_END_CLEARANCE, GUTTER, READABLE_COLUMN } from '@/theme/metrics'

const STATUS_MAX_AGE_MS = 5 * 60_000

export default function ServerListScreen() {
  const navigation = useRootNavigation()
  const servers = useServers()
  const { open, edit, remove, openMenu } = useServerActions()
  const headlines = useServerHeadlines()
  const isVisible = useIsFocused()
  useStatusChecks(servers, { isVisible, maxAgeMs: STATUS_MAX_AGE_MS, mayAsk: isSafeToAskAnywhere })

  const isFull = servers.length >= MAX_SERVERS
  const add = () => navigation.navigate('ServerForm', {})
  const showDownloaded = () => navigation.navigate('PhoneFolder', {})
  const showSettings = () => navigation.navigate('Main', { screen: 'Settings' })
  const limitNote = (
    <AppText variant="hint" tone="inkSoft" style={styles.row}>
      Farbay holds up to {MAX_SERVERS} servers. Delete one to add another.
    </AppText>
  )

  return (
    <Screen>
      <TopBar title="Servers">
        <GlyphButton glyph="phone" label="Open downloaded files" onPress={showDownloaded} />
        <GlyphButton glyph="settings" label="Open Settings" onPress={showSettings} />
      </TopBar>
      {servers.length === 0 ? (
        <EmptyState
          glyph="server"
          title="No servers yet"
          hint="Add your Synology NAS by its QuickConnect ID or its address."
        >
          <Button glyph="add" label="Add server" onPress={add} />
        </EmptyState>
      ) : (
        <>
          <FlashList
            data={headlines}
            keyExtractor={({ server }) => server.id}
            renderItem={({ item, item: { server } }) => (
              // The key keeps a recycled row from showing another server swiped open.
              <View key={server.id} style={styles.row}>
                <SwipeActions onEdit={() => edit(server)} onDelete={() => remove(server)}>
                  <ServerCard
                    server={server}
                    onOpen={() => open(server)}
                    onMore={() => openMenu(server)}
                  >
                    <ServerStatusLine headline={item} />
                  </ServerCard>
                </SwipeActions>
              </View>
            )}
            // Keeping the scroll position would hide a server that arrives above the first row.
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={isFull ? limitNote : null}
            contentContainerStyle={styles.list}
          />
          {!isFull && <AddButton label="Add server" onPress={add} />}
        </>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: LIST_END_CLEARANCE },
  row: { ...READABLE_COLUMN, paddingBottom: 8 },
})
