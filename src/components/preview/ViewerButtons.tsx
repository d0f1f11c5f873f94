import type { Action } from '@/components/common/ActionSheet'
import { useDownloadActions } from '@/components/files/actions/useDownloadActions'
import type { FileEntry } from '@/types/files'

import ViewerToolbar from './ViewerToolbar'

interface Props {
  serverId: string
  entry: FileEntry
  /** The viewer's own buttons. */
  more?: Action[]
}

/** Download and Open in…, which every viewer offers for the file that it shows. */
export default function ViewerButtons({ serverId, entry, more = [] }: Props) {
  const { download, openIn } = useDownloadActions(serverId)([entry])
  return <ViewerToolbar actions={[download, openIn, ...more]} />
}
