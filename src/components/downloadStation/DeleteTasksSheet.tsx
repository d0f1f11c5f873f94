import { compact, uniq } from 'es-toolkit'
import { useState } from 'react'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useServers } from '@/context/useServers'
import { describeDoubt, describeFolders } from '@/lib/downloadStation/describeResults'
import { titleOf } from '@/lib/downloadStation/describeTask'
import { hasAllData, keyOf } from '@/lib/downloadStation/taskRules'
import { describeError } from '@/lib/errors'
import { describeCount } from '@/lib/format'
import { type ServerTaskFiles, useTaskFiles } from '@/queries/useTaskFiles'
import type { FileDoubt, ServerTask } from '@/types/downloadStation'

interface Props {
  tasks: ServerTask[]
  /** Gets nothing if the user cancels. */
  onClose: (deletion?: ConfirmedDeletion) => void
}

export interface ConfirmedDeletion {
  /** The files that the sheet showed, if they are to go too. */
  files?: ServerTaskFiles[]
}

export default function DeleteTasksSheet({ tasks, onClose }: Props) {
  const servers = useServers().filter(({ id }) => tasks.some(({ serverId }) => serverId === id))
  const [removesFiles, setRemovesFiles] = useState(false)
  const { files: found, isChecking, error } = useTaskFiles(removesFiles ? tasks : [])

  const files = found.filter(({ doubt }) => !doubt)
  const doubts = new Map(found.map((taskFiles) => [keyOf(taskFiles), taskFiles.doubt]))
  const subject = tasks.length === 1 ? `“${titleOf(tasks[0])}”` : 'They'
  const serverNames = servers.map(({ name }) => name).join(', ')

  function describeFiles({ serverId, path, isFolder }: ServerTaskFiles): string {
    const server = servers.length > 1 ? `${servers.find(({ id }) => id === serverId)?.name}: ` : ''
    return `${server}${path}${isFolder ? ' (the whole folder)' : ''}`
  }

  function describeKept(doubt: FileDoubt): string {
    const kept = tasks.filter((task) => doubts.get(keyOf(task)) === doubt)
    return `The files of ${describeCount(kept.length, 'task')} will be kept in ${describeFolders(kept)}. ${describeDoubt(doubt)}`
  }

  const buttons = (
    <>
      <Button
        look="danger"
        label={isChecking ? 'Checking the files…' : 'Delete'}
        isBusy={isChecking}
        disabled={!!error}
        onPress={() => onClose(removesFiles ? { files } : {})}
      />
      <Button look="plain" label="Cancel" onPress={onClose} />
    </>
  )
  return (
    <BottomSheet
      title={`Delete ${describeCount(tasks.length, 'task')}?`}
      onDismiss={onClose}
      footer={buttons}
    >
      <AppText tone="inkSoft">
        {subject} will be removed from Download Station on {serverNames}.
        {!tasks.every(hasAllData) && ' What an unfinished task has downloaded is always discarded.'}
      </AppText>
      <SettingSwitch label="Also remove files" value={removesFiles} onChange={setRemovesFiles} />
      {files.length > 0 && (
        <GroupCard>
          <AppText variant="note" tone="error">
            Will be deleted from the NAS
          </AppText>
          <AppText>{files.map(describeFiles).join('\n')}</AppText>
        </GroupCard>
      )}
      {uniq(compact([...doubts.values()])).map((doubt) => (
        <Banner key={doubt} glyph="info" message={describeKept(doubt)} />
      ))}
      <ErrorText
        message={
          error &&
          `The files could not be checked, so they cannot be removed. ${describeError(error)}`
        }
      />
    </BottomSheet>
  )
}
