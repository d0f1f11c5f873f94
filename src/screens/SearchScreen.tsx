import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/search/SearchBar'
import SearchResults from '@/components/search/SearchResults'
import { useSearch } from '@/components/search/useSearch'
import ServerContent from '@/components/shell/ServerContent'
import { describeScope } from '@/lib/search/describeSearch'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Search'>

export default function SearchScreen({ route, navigation }: Props) {
  const folder = route.params
  const searcher = useSearch(folder)
  const { text, filters, searches } = useStore(searcher.store)

  const content =
    searches.length > 0 ? (
      <SearchResults
        // Other results start at the top of their list.
        key={JSON.stringify([text, filters])}
        folder={folder}
        filters={filters}
        searches={searches}
      />
    ) : (
      <KeyboardAvoidingView behavior="padding" style={styles.prompt}>
        <EmptyState
          glyph="search"
          title={`Search ${filters.isOnAllServers ? 'all servers' : describeScope(folder.path)}`}
          hint="Type part of a name, or just choose a kind, a size or a date."
        />
      </KeyboardAvoidingView>
    )
  return (
    <Screen>
      <SearchBar folderPath={folder.path} searcher={searcher} onBack={navigation.goBack} />
      {/* One server's trouble must not hide what the others have found. */}
      {filters.isOnAllServers ? (
        content
      ) : (
        <ServerContent serverId={folder.serverId}>{content}</ServerContent>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
})
