import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import CheckMark from '@/components/common/CheckMark'
import Touchable from '@/components/common/Touchable'
import { segmentsOf } from '@/lib/files/paths'
import { stemOf } from '@/lib/files/videoNames'
import { GUTTER } from '@/theme/metrics'
import type { PlannedEpisode } from '@/types/tidy'

interface Props {
  episode: PlannedEpisode
  isTicked: boolean
  onToggle: () => void
}

export default function EpisodeRow({ episode, isTicked, onToggle }: Props) {
  const [video, ...subtitles] = episode.placements.map(({ target }) => target)
  const [series, season, name] = segmentsOf(video).slice(-3)
  const endings = subtitles.map((path) => path.slice(stemOf(video).length))
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onToggle} style={styles.row}>
      <CheckMark isChecked={isTicked} />
      <View style={styles.text}>
        <AppText variant="detail" tone="inkSoft">
          {episode.entry.name}
        </AppText>
        <AppText tone={isTicked ? 'ink' : 'inkFaint'}>
          {isTicked ? `${series}/${season}/${name}` : 'Stays where it is'}
        </AppText>
        {endings.length > 0 && (
          <AppText variant="detail" tone="inkSoft">
            Subtitles: {endings.join(', ')}
          </AppText>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 1 },
})
