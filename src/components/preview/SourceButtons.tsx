import PhoneButtons from '@/components/phone/PhoneButtons'
import type { FileEntry } from '@/types/files'
import type { FileSource } from '@/types/fileSource'

import ViewerButtons from './ViewerButtons'

interface Props {
  source: FileSource
  entry: FileEntry
}

/** A player's buttons for its file, which may be on a NAS or on the phone. */
export default function SourceButtons({ source: { serverId }, entry }: Props) {
  if (serverId === null) return <PhoneButtons entry={entry} />
  return <ViewerButtons serverId={serverId} entry={entry} />
}
