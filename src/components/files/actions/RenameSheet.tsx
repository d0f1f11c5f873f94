import { useState } from 'react'

import PromptSheet from '@/components/common/PromptSheet'
import { useRelocation } from '@/components/files/useRelocation'
import { useCore } from '@/context/useCore'
import { throwInvalidInput } from '@/lib/api/nasError'
import { findNamesakes } from '@/lib/files/clashes'
import { quoteName } from '@/lib/files/describeEntry'
import { splitName } from '@/lib/files/freeName'
import { nameOf } from '@/lib/files/paths'
import { withSubtitles } from '@/lib/files/subtitles'
import { pathAfterRename } from '@/lib/files/typedNames'
import { stemOf } from '@/lib/files/videoNames'
import type { ServerPath } from '@/types/files'
import type { Placement } from '@/types/jobs'

import { useSeedingQuestion } from './useSeedingQuestion'
import { useSubtitleQuestion } from './useSubtitleQuestion'

interface Props {
  item: ServerPath
  isDir: boolean
  onClose: (newPath?: string) => void
}

export default function RenameSheet({ item, isDir, onClose }: Props) {
  const { serverId, path: source } = item
  const { connections, files } = useCore()
  const relocate = useRelocation(serverId)
  const askAboutSubtitles = useSubtitleQuestion()
  const confirmIfSeeding = useSeedingQuestion(serverId)
  const [stem] = splitName(nameOf(source), { isDir })
  // The stem is selected at first. A selection that stayed set would hold the cursor there.
  const [isUntouched, setUntouched] = useState(true)

  async function rename(text: string): Promise<void> {
    const target = pathAfterRename(source, text)
    const keepsStem = stemOf(target) === stemOf(source)
    const subtitles = keepsStem
      ? []
      : await askAboutSubtitles('Rename', { serverId, paths: [source] })
    if (!subtitles) return
    if (target !== source && !(await confirmIfSeeding('rename', [source]))) return

    if (subtitles.length > 0) await renameTogether(withSubtitles({ source, target }, subtitles))
    else await files.rename(item, text)
    onClose(target)
  }

  /** A job would leave out a taken name, and so part the video from its subtitles. */
  async function renameTogether(placements: Placement[]): Promise<void> {
    const targets = placements.map(({ target }) => target)
    const namesakes = await findNamesakes(connections.clientFor(serverId), targets)
    const taken = namesakes.find((entry, index) => entry && entry.path !== placements[index].source)
    if (taken) throwInvalidInput(`${quoteName(taken.path)} already exists.`)
    await relocate({ action: 'rename', placements })
  }

  return (
    <PromptSheet
      title="Rename"
      field={{
        label: 'Name',
        multiline: true,
        submitBehavior: 'submit',
        selection: isUntouched ? { start: 0, end: stem.length } : undefined,
        onSelectionChange: () => setUntouched(false),
        onChange: () => setUntouched(false),
      }}
      initialText={nameOf(source)}
      submitLabel="Rename"
      onSubmit={rename}
      onDismiss={onClose}
    />
  )
}
