import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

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
  const { search, start } = useSearch(folder)
  return (
    <Screen>
      <SearchBar onSearch={start} onBack={navigation.goBack} />
      <ServerContent serverId={folder.serverId}>
        {search ? (
          <SearchResults folder={folder} search={search} />
        ) : (
          <KeyboardAvoidingView behavior="padding" style={styles.prompt}>
            <EmptyState
              glyph="search"
              title={`Search ${describeScope(folder.path)}`}
              hint="Type part of a file or folder name."
            />
          </KeyboardAvoidingView>
        )}
      </ServerContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
})
