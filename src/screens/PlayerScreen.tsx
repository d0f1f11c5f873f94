import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import BlackStage from '@/components/player/BlackStage'
import PlaybackFailed from '@/components/player/PlaybackFailed'
import VideoStage from '@/components/player/VideoStage'
import { useCore } from '@/context/useCore'
import { foreseeFailure } from '@/lib/playback/failures'
import type { RootRoutes } from '@/types/routes'

type Props = NativeStackScreenProps<RootRoutes, 'Player'>

export default function PlayerScreen({ route }: Props) {
  const { serverId, entry } = route.params
  const { media } = useCore().services
  const failure = foreseeFailure(entry, media.unplayableFormats)

  if (!failure) return <VideoStage serverId={serverId} entry={entry} />
  return (
    <BlackStage>
      <PlaybackFailed serverId={serverId} entry={entry} failure={failure} />
    </BlackStage>
  )
}
