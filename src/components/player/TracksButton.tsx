import { useEvent } from 'expo'

import type { Action } from '@/components/common/ActionSheet'
import GlyphButton from '@/components/common/GlyphButton'
import { useDialogs } from '@/components/common/useDialogs'
import { type TrackChoice, trackChoicesOf } from '@/lib/player/tracks'
import type { Player } from '@/types/player'

const TITLE = 'Audio and subtitles'

interface Props {
  player: Player
}

/** Shows only for a video that has something to choose. */
export default function TracksButton({ player }: Props) {
  const { showMenu } = useDialogs()
  const source = useEvent(player, 'sourceLoad')
  if (!source) return null
  if (source.availableAudioTracks.length < 2 && source.availableSubtitleTracks.length === 0) {
    return null
  }

  const showChoices = () =>
    showMenu({ title: TITLE, actions: trackChoicesOf(player).map(toAction) })
  return <GlyphButton glyph="tracks" label={TITLE} tone="ink" onPress={showChoices} />
}

function toAction({ kind, label, name, isChosen, choose }: TrackChoice): Action {
  const glyph = kind === 'audio' ? 'audio' : 'tracks'
  return { glyph, label, hint: name, isChosen, onPress: choose }
}
