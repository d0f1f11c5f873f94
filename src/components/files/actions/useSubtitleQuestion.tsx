import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { quoteName } from '@/lib/files/describeEntry'
import { findSubtitlesLeftBehind } from '@/lib/files/subtitles'
import { describeNumber } from '@/lib/format'
import { createPacer } from '@/lib/inSteps'
import type { FileEntry } from '@/types/files'

/** Resolves to the subtitle files to take along, or to undefined when the user cancels. */
type AskAboutSubtitles = (
  verb: 'Move' | 'Rename',
  items: { serverId: string; paths: string[] },
) => Promise<FileEntry[] | undefined>

/** It asks only if a video among the items would lose its subtitles. */
export function useSubtitleQuestion(): AskAboutSubtitles {
  const { connections, lifecycle, services } = useCore()
  const sheets = useSheets()

  return async (verb, { serverId, paths }) => {
    const { mapInSteps } = createPacer(services.clock, lifecycle.signal)
    const subtitles = await findSubtitlesLeftBehind(
      connections.clientFor(serverId),
      paths,
      mapInSteps,
    )
    if (subtitles.length === 0) return []

    const others = subtitles.length > 1 ? ` and ${describeNumber(subtitles.length - 1)} more` : ''
    return sheets.open<FileEntry[]>((close) => (
      <BottomSheet
        title={`${verb} the subtitles too?`}
        onDismiss={close}
        footer={
          <>
            <Button label="Take them along" onPress={() => close(subtitles)} />
            <Button label="Leave them" look="tinted" onPress={() => close([])} />
          </>
        }
      >
        <AppText tone="inkSoft">
          {`Otherwise players will no longer find ${quoteName(subtitles[0].path)}${others}.`}
        </AppText>
      </BottomSheet>
    ))
  }
}
