import GlyphButton from '@/components/common/GlyphButton'
import { useRootNavigation } from '@/context/useRootNavigation'
import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

interface Props {
  folder: ServerPath
}

/** A folder's buttons in the header. Links belong to the whole server, so only its root has them. */
export default function FolderButtons({ folder }: Props) {
  const navigation = useRootNavigation()
  const showLinks = () => navigation.navigate('SharedLinks', { serverId: folder.serverId })
  return (
    <>
      {folder.path === ROOT && (
        <GlyphButton glyph="link" label="Shared links" onPress={showLinks} />
      )}
      <GlyphButton
        glyph="search"
        label="Search"
        onPress={() => navigation.navigate('Search', folder)}
      />
    </>
  )
}
