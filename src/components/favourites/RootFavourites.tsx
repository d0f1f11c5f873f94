import { useIsFocused } from '@react-navigation/native'

import { useShowFolder } from '@/context/useShowFolder'

import FavouritesSection from './FavouritesSection'

interface Props {
  serverId: string
}

/** The favourites on the Files tab, where one opens with its parents behind it. */
export default function RootFavourites({ serverId }: Props) {
  const isFocused = useIsFocused()
  const showFolder = useShowFolder()
  return (
    <FavouritesSection
      serverId={serverId}
      isVisible={isFocused}
      onOpen={(path) => showFolder({ serverId, path })}
    />
  )
}
