import { useEffect, useMemo } from 'react'

import { useDownloadActions } from '@/components/files/actions/useDownloadActions'
import { useOperationActions } from '@/components/files/actions/useOperationActions'
import { useDetailsAction } from '@/components/files/details/useDetailsAction'
import { useCore } from '@/context/useCore'
import { useViewOptions } from '@/context/usePlaces'
import { fileKindOf } from '@/lib/files/fileKinds'
import { parentOf } from '@/lib/files/paths'
import type { PhotoListing } from '@/lib/preview/gallery'
import { useFolder } from '@/queries/useFolder'
import type { FileEntry, ServerPath } from '@/types/files'

import PhotoViewer from './PhotoViewer'
import ViewerButtons from './ViewerButtons'

interface Props {
  serverId: string
  opened: FileEntry
}

/** The photo viewer on a folder of a NAS. */
export default function NasPhotos({ serverId, opened }: Props) {
  const { previews } = useCore()
  const listing = usePhotoListing({ serverId, path: parentOf(opened.path) })
  const downloadsFor = useDownloadActions(serverId)
  const operationsFor = useOperationActions(serverId)
  const detailsFor = useDetailsAction(serverId)

  const actionsFor = (photo: FileEntry) => [
    downloadsFor([photo]).share,
    detailsFor(photo),
    operationsFor([photo]).delete,
  ]

  return (
    <PhotoViewer
      source={previews.sourceFor(serverId)}
      opened={opened}
      listing={listing}
      renderButtons={(photo) => (
        <ViewerButtons serverId={serverId} entry={photo} more={actionsFor(photo)} />
      )}
    />
  )
}

/** In the folder's order. It pages on to the end, since only that gives the number of photos. */
function usePhotoListing(folder: ServerPath): PhotoListing {
  const order = useViewOptions(folder).sortOrder
  const { entries, hasMore, loadMore } = useFolder(folder, { order })
  const photos = useMemo(
    () => entries?.filter((entry) => fileKindOf(entry) === 'image') ?? [],
    [entries],
  )

  useEffect(() => {
    if (hasMore) loadMore()
  }, [hasMore, loadMore])

  return { photos, isComplete: entries !== undefined && !hasMore }
}
