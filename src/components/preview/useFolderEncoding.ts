import { useSyncExternalStore } from 'react'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { ENCODING_LABELS, ENCODINGS } from '@/lib/preview/encodings'
import type { SourcePath } from '@/types/fileSource'
import type { TextEncoding } from '@/types/text'

interface FolderEncoding {
  encoding: TextEncoding
  askForEncoding: () => void
}

export function useFolderEncoding(folder: SourcePath): FolderEncoding {
  const { encodings } = useCore()
  const { showMenu } = useDialogs()
  const encoding = useSyncExternalStore(encodings.onChange, () => encodings.of(folder))

  const toAction = (choice: TextEncoding): Action => ({
    glyph: 'text',
    label: ENCODINGS[choice].usedFor,
    hint: ENCODINGS[choice].name,
    isChosen: choice === encoding,
    onPress: () => encodings.choose(folder, choice),
  })

  const askForEncoding = () =>
    showMenu({
      title: 'Encoding',
      message: 'The choice holds for all text files and subtitles in this folder.',
      actions: ENCODING_LABELS.map(toAction),
    })

  return { encoding, askForEncoding }
}
