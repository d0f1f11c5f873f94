import { compact } from 'es-toolkit'
import { useState } from 'react'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { audibleTrack, isSameTrack } from '@/lib/player/tracks'
import type { Track } from '@/types/player'
import type { SubtitleFile } from '@/types/subtitles'

import SubtitleSheet from './SubtitleSheet'
import type { ShownPlayback } from './usePlayback'
import type { Subtitles } from './useSubtitles'

interface TracksMenu {
  open: () => void
  /** The sheet with delay, size and encoding is open. */
  isAdjustingSubtitles: boolean
}

/** The menu of audio tracks, subtitle files and subtitle tracks. */
export function useTracksMenu(
  { player, store, choose }: ShownPlayback,
  { folder, files, chosen }: Subtitles,
  onTryOtherPlayer?: () => void,
): TracksMenu {
  const { locale } = useCore().services
  const { showMenu } = useDialogs()
  const sheets = useSheets()
  const [isAdjustingSubtitles, setAdjustingSubtitles] = useState(false)

  async function adjustSubtitles(): Promise<void> {
    setAdjustingSubtitles(true)
    await sheets.open((close) => <SubtitleSheet folder={folder} store={store} onClose={close} />)
    setAdjustingSubtitles(false)
  }

  const audioAction = (track: Track): Action => ({
    glyph: 'audio',
    label: `${track.label} audio`,
    hint: track.name,
    isChosen: isSameTrack(track, audibleTrack(player, locale().languageTag)),
    onPress: () => choose({ audioTrack: track }),
  })

  const trackAction = (track: Track | null): Action => ({
    glyph: 'tracks',
    label: track ? `${track.label} subtitles` : 'No subtitles',
    hint: track?.name,
    isChosen: !chosen && isSameTrack(track, player.subtitleTrack),
    onPress: () => choose({ subtitleTrack: track, subtitleSuffix: null }),
  })

  const fileAction = (file: SubtitleFile): Action => ({
    glyph: 'text',
    label: file.language ? `${file.language} subtitles` : 'Subtitles',
    hint: file.entry.name,
    isChosen: file === chosen,
    onPress: () => choose({ subtitleTrack: null, subtitleSuffix: file.suffix }),
  })

  const settings: Action = {
    glyph: 'settings',
    label: 'Delay, size and encoding…',
    onPress: adjustSubtitles,
  }

  const otherPlayer: Action | undefined = onTryOtherPlayer && {
    glyph: 'video',
    label: 'Try the other player',
    hint: 'If the sound or the picture is missing',
    onPress: onTryOtherPlayer,
  }

  const open = () =>
    showMenu({
      title: 'Audio and subtitles',
      actions: compact([
        ...player.availableAudioTracks.map(audioAction),
        ...[null, ...player.availableSubtitleTracks].map(trackAction),
        ...files.map(fileAction),
        chosen && settings,
        otherPlayer,
      ]),
    })

  return { open, isAdjustingSubtitles }
}
