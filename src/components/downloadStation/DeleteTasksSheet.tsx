import { useState } from 'react'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useServers } from '@/context/useServers'
import { describeFolders } from '@/lib/downloadStation/describeResults'
import { titleOf } from '@/lib/downloadStation/describeTask'
import { isComplete, keyOf } from '@/lib/downloadStation/taskRules'
import { describeError } from '@/lib/errors'
import { describeCount } from '@/lib/format'
import { type ServerTaskFiles, useTaskFiles } from '@/queries/useTaskFiles'
import type { ServerTask } from '@/types/downloadStation'

interface Props {
  tasks: ServerTask[]
  /** Gets the files that are to go too, or nothing if the user cancels. */
  onClose: (files?: ServerTaskFiles[]) => void
}

const WHY_FILES_ARE_KEPT = 'Farbay cannot be sure that what is there came only from the download.'

export default function DeleteTasksSheet({ tasks, onClose }: Props) {
  const servers = useServers().filter(({ id }) => tasks.some(({ serverId }) => serverId === id))
  const [removesFiles, setRemovesFiles] = useState(false)
  const { files, isChecking, error } = useTaskFiles(removesFiles ? tasks : [])

  const removableKeys = new Set(files.map(keyOf))
  const tasksKeepingFiles = tasks.filter(
    (task) => isComplete(task) && !removableKeys.has(keyOf(task)),
  )
  const subject = tasks.length === 1 ? `“${titleOf(tasks[0])}”` : 'They'
  const serverNames = servers.map(({ name }) => name).join(', ')

  function describeFiles({ serverId, path, isFolder }: ServerTaskFiles): string {
    const server = servers.length > 1 ? `${servers.find(({ id }) => id === serverId)?.name}: ` : ''
    return `${server}${path}${isFolder ? ' (the whole folder)' : ''}`
  }

  const buttons = (
    <>
      <Button
        look="danger"
        label={isChecking ? 'Checking the files…' : 'Delete'}
        isBusy={isChecking}
        onPress={() => onClose(files)}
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
        {!tasks.every(isComplete) && ' What an unfinished task has downloaded is always discarded.'}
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
      {removesFiles && !isChecking && tasksKeepingFiles.length > 0 && (
        <Banner
          glyph="info"
          message={`The files of ${describeCount(tasksKeepingFiles.length, 'task')} will be kept in ${describeFolders(tasksKeepingFiles)}. ${error ? describeError(error) : WHY_FILES_ARE_KEPT}`}
        />
      )}
    </BottomSheet>
  )
}
