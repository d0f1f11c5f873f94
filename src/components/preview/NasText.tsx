import { useEffect, useState } from 'react'

import Banner from '@/components/common/Banner'
import Button from '@/components/common/Button'
import Screen from '@/components/common/Screen'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { parentOf } from '@/lib/files/paths'
import { useStoredDraft, useTextFile } from '@/queries/usePreviews'
import type { FileEntry } from '@/types/files'
import type { Draft } from '@/types/text'

import TextEditor from './TextEditor'
import TextPreview from './TextPreview'
import { textStyles } from './textStyles'
import { useFolderEncoding } from './useFolderEncoding'
import ViewerBar from './ViewerBar'
import ViewerButtons from './ViewerButtons'

interface Props {
  serverId: string
  entry: FileEntry
}

interface Edit {
  initialDraft: Draft
  savedText: string | undefined
}

/** A text file on a NAS, in its preview or in the editor. It is read again after each edit. */
export default function NasText({ serverId, entry }: Props) {
  const [edit, setEdit] = useState<Edit | null>(null)
  return (
    <Screen>
      {edit ? (
        <TextEditor {...edit} file={{ serverId, path: entry.path }} onClose={() => setEdit(null)} />
      ) : (
        <TextReader serverId={serverId} entry={entry} onEdit={setEdit} />
      )}
    </Screen>
  )
}

interface TextReaderProps extends Props {
  onEdit: (edit: Edit) => void
}

function TextReader({ serverId, entry, onEdit }: TextReaderProps) {
  const { previews, drafts, toasts } = useCore()
  const { path } = entry
  const source = previews.sourceFor(serverId)
  const { encoding } = useFolderEncoding({ sourceId: source.id, path: parentOf(path) })
  const { data: file } = useTextFile(source, entry, encoding)
  const { data: storedDraft, isPending: isReadingDraft } = useStoredDraft({ serverId, path })
  const savedText = file?.editing.draft?.text

  // A save that ends after the app was closed leaves its draft behind.
  const wasDraftSaved = !!storedDraft && storedDraft.text === savedText
  useEffect(() => {
    if (wasDraftSaved) drafts.remove({ serverId, path })
  }, [wasDraftSaved, drafts, serverId, path])
  const unsavedDraft = wasDraftSaved ? null : storedDraft

  function edit(): void {
    const initialDraft = unsavedDraft ?? file?.editing.draft
    if (initialDraft) onEdit({ initialDraft, savedText })
    else if (file?.editing.refusal) toasts.showFailure(file.editing.refusal)
  }

  return (
    <>
      <ViewerBar entry={file?.entry ?? entry}>
        <Button look="plain" label="Edit" disabled={!file || isReadingDraft} onPress={edit} />
      </ViewerBar>
      {unsavedDraft && (
        <Banner glyph="edit" message="You have unsaved changes." style={textStyles.banner}>
          <Button look="plain" label="Continue" onPress={edit} />
        </Banner>
      )}
      <ServerContent serverId={serverId}>
        <TextPreview source={source} entry={entry} />
      </ServerContent>
      <ViewerButtons serverId={serverId} entry={entry} />
    </>
  )
}
