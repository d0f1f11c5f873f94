import { useIsFocused } from '@react-navigation/native'
import { noop } from 'es-toolkit'

import FavouritesSection from '@/components/favourites/FavouritesSection'
import FolderHeading from '@/components/files/FolderHeading'
import { useShowFolder } from '@/context/useShowFolder'
import { ROOT } from '@/lib/files/paths'
import { useHasFullRail } from '@/theme/useWindowClass'

import RecentFilesSection from './RecentFilesSection'

interface Props {
  serverId: string
}

/** What scrolls above the shared folders. Back from a favourite leads to its parent folder. */
export default function RootHeader({ serverId }: Props) {
  const isFocused = useIsFocused()
  const showFolder = useShowFolder()
  const hasFullRail = useHasFullRail()
  return (
    <>
      <FavouritesSection
        serverId={serverId}
        isVisible={isFocused}
        showsOnlyMissing={hasFullRail}
        onOpen={(path) => showFolder({ serverId, path })}
      />
      <RecentFilesSection serverId={serverId} />
      <FolderHeading folder={{ serverId, path: ROOT }} onChoose={noop} />
    </>
  )
}
