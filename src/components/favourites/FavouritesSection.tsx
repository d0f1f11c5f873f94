import Badge from '@/components/common/Badge'
import Glyph from '@/components/common/Glyph'
import { useDialogs } from '@/components/common/useDialogs'
import PlaceRow from '@/components/files/root/PlaceRow'
import ShortList from '@/components/files/root/ShortList'
import { useFavourites } from '@/context/useFavourites'
import { useFavouritesRefresh } from '@/queries/useFavouritesRefresh'
import type { Favourite } from '@/types/favourites'

import FavouriteGlyph from './FavouriteGlyph'
import { useFavouriteAction } from './useFavouriteAction'

interface Props {
  serverId: string
  isVisible?: boolean
  /** For a tablet, whose rail has those that can be opened. */
  showsOnlyMissing?: boolean
  onOpen: (path: string) => void
}

/** The header of the shared folders, so it loads after them. Draws nothing without favourites. */
export default function FavouritesSection({
  serverId,
  isVisible = true,
  showsOnlyMissing,
  onOpen,
}: Props) {
  const { showMenu } = useDialogs()
  const favourites = useFavourites(serverId).filter(({ isBroken }) => isBroken || !showsOnlyMissing)
  const problem = useFavouritesRefresh(serverId, isVisible)
  const actionFor = useFavouriteAction(serverId)

  function openMenu({ name, path, isBroken }: Favourite): void {
    const message = isBroken ? `${path} was moved, renamed or deleted.` : path
    showMenu({ title: name, message, actions: [actionFor(path)] })
  }

  return (
    <ShortList title="Favourites" note={problem} shownAtFirst={3}>
      {favourites.map((favourite) => (
        <PlaceRow
          key={favourite.path}
          kind="favourite"
          name={favourite.name}
          path={favourite.path}
          picture={
            favourite.isBroken ? <Glyph name="starOff" tone="inkFaint" /> : <FavouriteGlyph />
          }
          badge={favourite.isBroken && <Badge label="Missing" tone="caution" />}
          onOpen={() => (favourite.isBroken ? openMenu(favourite) : onOpen(favourite.path))}
          onMore={() => openMenu(favourite)}
        />
      ))}
    </ShortList>
  )
}
