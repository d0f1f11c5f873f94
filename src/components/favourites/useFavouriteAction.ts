import type { Action } from '@/components/common/ActionSheet'
import { useCore } from '@/context/useCore'
import { useFavourites } from '@/context/useFavourites'

/** Adds a folder to the favourites, or removes one that is there. */
export function useFavouriteAction(serverId: string): (path: string) => Action {
  const { favourites, toasts } = useCore()
  const known = useFavourites(serverId)

  async function add(path: string): Promise<void> {
    const { name } = await favourites.add({ serverId, path })
    toasts.show(`“${name}” added to favourites`)
  }

  async function remove(path: string): Promise<void> {
    await favourites.remove({ serverId, path })
    toasts.show('Removed from favourites')
  }

  return (path) => {
    const isFavourite = known.some((favourite) => favourite.path === path)
    const change = isFavourite ? remove : add
    return {
      glyph: isFavourite ? 'starOff' : 'star',
      label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
      onPress: () => change(path).catch(toasts.showError),
    }
  }
}
