import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import PlaybackFailed from '@/components/player/PlaybackFailed'
import VideoPlayerView from '@/components/player/VideoPlayerView'
import ViewerBackdrop from '@/components/player/ViewerBackdrop'
import { useCore } from '@/context/useCore'
import { failureBeforeLoading } from '@/lib/player/failures'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Player'>

export default function PlayerScreen({ route }: Props) {
  const { serverId, entry } = route.params
  const { playerSupport } = useCore().services
  const failure = failureBeforeLoading(entry, playerSupport.unplayableFormats)

  if (!failure) return <VideoPlayerView serverId={serverId} entry={entry} />
  return (
    <ViewerBackdrop>
      <PlaybackFailed serverId={serverId} entry={entry} failure={failure} />
    </ViewerBackdrop>
  )
}
