import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import { useDialogs } from '@/components/common/useDialogs'
import { useFavourites } from '@/context/useFavourites'
import { isConnectionError } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { describeNumber } from '@/lib/format'
import { useFavouritesRefresh } from '@/queries/useFavouritesRefresh'
import { GUTTER } from '@/theme/metrics'
import type { Favourite } from '@/types/favourites'

import FavouriteRow from './FavouriteRow'
import { useFavouriteAction } from './useFavouriteAction'

interface Props {
  serverId: string
  isVisible?: boolean
  onOpen: (path: string) => void
}

// More would push the shared folders off a small screen.
const SHOWN_AT_FIRST = 5

/** Heads the list of shared folders, so its request follows theirs. Without favourites it is blank. */
export default function FavouritesSection({ serverId, isVisible = true, onOpen }: Props) {
  const { showMenu } = useDialogs()
  const favourites = useFavourites(serverId)
  const error = useFavouritesRefresh(serverId, isVisible)
  const actionFor = useFavouriteAction(serverId)
  const [showsAll, setShowsAll] = useState(false)
  const shown = showsAll ? favourites : favourites.slice(0, SHOWN_AT_FIRST)
  const wasRefused = !!error && !isConnectionError(error)

  function openMenu({ name, path, isBroken }: Favourite): void {
    const message = isBroken ? `${path} was moved, renamed or deleted.` : path
    showMenu({ title: name, message, actions: [actionFor(path)] })
  }

  if (favourites.length === 0 && !wasRefused) return null
  return (
    <View>
      <AppText role="heading" variant="note" tone="inkSoft" style={styles.line}>
        Favourites
      </AppText>
      {wasRefused && (
        <AppText variant="hint" tone="inkSoft" style={styles.line}>
          Could not read the favourites. {describeError(error)}
        </AppText>
      )}
      {shown.map((favourite) => (
        <FavouriteRow
          key={favourite.path}
          favourite={favourite}
          onOpen={() => onOpen(favourite.path)}
          onMore={() => openMenu(favourite)}
        />
      ))}
      {shown.length < favourites.length && (
        <Button
          look="plain"
          label={`Show all ${describeNumber(favourites.length)}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <AppText role="heading" variant="note" tone="inkSoft" style={styles.line}>
        All shared folders
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 4 },
})
