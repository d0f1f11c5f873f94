import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useState } from 'react'

import PlaybackFailed from '@/components/player/PlaybackFailed'
import SystemVideo from '@/components/player/SystemVideo'
import VlcVideo from '@/components/player/VlcVideo'
import ViewerBackdrop from '@/components/preview/ViewerBackdrop'
import { useCore } from '@/context/useCore'
import { failureBeforeLoading } from '@/lib/player/failures'
import { DEFAULT_CHOICES } from '@/stores/player/playback'
import type { FileEntry } from '@/types/files'
import type { RootRoutes } from '@/types/navigation'
import type { VideoChoices } from '@/types/player'

type Props = NativeStackScreenProps<RootRoutes, 'Player'>

export default function PlayerScreen({ route }: Props) {
  const { serverId } = route.params
  const { services, previews, phoneFiles } = useCore()
  const { unplayableFormats, VlcView } = services.playerSupport
  const source = serverId === null ? phoneFiles.source : previews.sourceFor(serverId)
  const [video, setVideo] = useState({ entry: route.params.entry, choices: DEFAULT_CHOICES })
  const { entry, choices } = video

  const failure = failureBeforeLoading(entry, VlcView ? [] : unplayableFormats)
  if (failure) {
    return (
      <ViewerBackdrop>
        <PlaybackFailed source={source} entry={entry} failure={failure} />
      </ViewerBackdrop>
    )
  }

  const onReplace = (next: FileEntry, kept: VideoChoices) =>
    setVideo({ entry: next, choices: kept })
  const props = { source, entry, choices, onReplace }
  if (VlcView && (choices.prefersVlc || unplayableFormats.includes(entry.ext))) {
    return <VlcVideo key={entry.path} {...props} VlcView={VlcView} />
  }
  return <SystemVideo key={entry.path} {...props} />
}
