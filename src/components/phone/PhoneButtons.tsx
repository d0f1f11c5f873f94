import ViewerToolbar from '@/components/preview/ViewerToolbar'
import { useDownloadedFiles } from '@/components/transfers/useDownloadedFiles'
import type { FileEntry } from '@/types/files'

interface Props {
  entry: FileEntry
}

/** A viewer's buttons for a file that is on the phone already. */
export default function PhoneButtons({ entry }: Props) {
  const { share, openIn } = useDownloadedFiles()
  return (
    <ViewerToolbar
      actions={[
        { glyph: 'share', label: 'Share', onPress: () => share(entry.path) },
        { glyph: 'openIn', label: 'Open in…', onPress: () => openIn(entry.path) },
      ]}
    />
  )
}
