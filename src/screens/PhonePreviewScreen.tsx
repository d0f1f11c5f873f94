import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useMemo } from 'react'

import Screen from '@/components/common/Screen'
import PhoneButtons from '@/components/phone/PhoneButtons'
import { usePhoneActions } from '@/components/phone/usePhoneActions'
import PhotoViewer from '@/components/preview/PhotoViewer'
import TextPreview from '@/components/preview/TextPreview'
import ViewerBar from '@/components/preview/ViewerBar'
import ViewerToolbar from '@/components/preview/ViewerToolbar'
import { useCore } from '@/context/useCore'
import { fileKindOf } from '@/lib/files/fileKinds'
import { parentOf } from '@/lib/files/paths'
import { usePhoneFolder } from '@/queries/usePhoneFiles'
import type { FileEntry } from '@/types/files'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'PhonePreview'>

/** A downloaded photo or text file. */
export default function PhonePreviewScreen({ route }: Props) {
  const { entry } = route.params
  const { source } = useCore().phoneFiles
  if (fileKindOf(entry) === 'image') return <PhonePhotos opened={entry} />
  return (
    <Screen>
      <ViewerBar entry={entry} />
      <TextPreview source={source} entry={entry} />
      <PhoneButtons entry={entry} />
    </Screen>
  )
}

interface PhonePhotosProps {
  opened: FileEntry
}

function PhonePhotos({ opened }: PhonePhotosProps) {
  const { source } = useCore().phoneFiles
  const actionsFor = usePhoneActions()
  const { data: entries } = usePhoneFolder(parentOf(opened.path))
  const photos = useMemo(
    () => entries?.filter((entry) => fileKindOf(entry) === 'image') ?? [],
    [entries],
  )
  return (
    <PhotoViewer
      source={source}
      opened={opened}
      listing={{ photos, isComplete: entries !== undefined }}
      renderButtons={(photo) => <ViewerToolbar actions={actionsFor([photo])} />}
    />
  )
}
