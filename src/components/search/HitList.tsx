import type { ComponentProps } from 'react'

import type { Action } from '@/components/common/ActionSheet'
import { useOpenFile } from '@/components/files/actions/useOpenFile'
import EntryList from '@/components/files/EntryList'
import { useShowFolder } from '@/context/useShowFolder'
import { parentOf } from '@/lib/files/paths'
import { describeHit } from '@/lib/search/describeSearch'
import type { FileEntry } from '@/types/files'

type Props = Omit<ComponentProps<typeof EntryList>, 'onOpen'>

/** The file list, with each row saying where it lies and offering to go there. */
export default function HitList(props: Props) {
  const { serverId } = props
  const showFolder = useShowFolder()
  const openFile = useOpenFile(serverId)

  function open(entry: FileEntry): void {
    if (entry.isDir) showFolder({ serverId, path: entry.path })
    else openFile(entry)
  }

  const showInFolder = ({ path }: FileEntry): Action => ({
    glyph: 'folderOpen',
    label: 'Show in folder',
    onPress: () => showFolder({ serverId, path: parentOf(path) }),
  })

  return <EntryList {...props} describe={describeHit} firstActionFor={showInFolder} onOpen={open} />
}
