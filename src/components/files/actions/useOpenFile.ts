import { useQuestions } from '@/components/common/useQuestions'
import { describeEntry } from '@/lib/files/describeEntry'
import type { FileEntry } from '@/types/files'

import { useEntryActions } from './useEntryActions'

/** What a tap on a file does. */
export function useOpenFile(serverId: string): (file: FileEntry) => void {
  const { offer } = useQuestions()
  const actionsFor = useEntryActions(serverId)
  return (file) =>
    offer({ title: file.name, message: describeEntry(file), actions: actionsFor([file]) })
}
