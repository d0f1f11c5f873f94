import { ScrollView, StyleSheet } from 'react-native'

import AppText from '@/components/common/AppText'
import FileName from '@/components/common/FileName'
import Touchable from '@/components/common/Touchable'
import { useFavourites } from '@/context/useFavourites'
import { useShowFolder } from '@/context/useShowFolder'

import FavouriteGlyph from './FavouriteGlyph'

interface Props {
  serverId: string
}

/** The favourites as they were last read, one tap away on every tab. */
export default function RailFavourites({ serverId }: Props) {
  const showFolder = useShowFolder()
  const favourites = useFavourites(serverId).filter(({ isBroken }) => !isBroken)
  if (favourites.length === 0) return null
  return (
    <ScrollView>
      <AppText role="heading" variant="badge" tone="inkFaint" style={styles.heading}>
        Favourites
      </AppText>
      {favourites.map(({ name, path }) => (
        <Touchable
          key={path}
          aria-label={`Favourite ${name}`}
          onPress={() => showFolder({ serverId, path })}
          style={styles.favourite}
        >
          <FavouriteGlyph />
          <FileName variant="note" maxLines={2} style={styles.name}>
            {name}
          </FileName>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 27, paddingTop: 20, paddingBottom: 4 },
  favourite: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    paddingLeft: 27,
    paddingRight: 8,
  },
  name: { flex: 1 },
})
