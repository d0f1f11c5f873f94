import Button from '@/components/common/Button'
import { useDownloadActions } from '@/components/files/actions/useDownloadActions'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'

import FetchSheet from './FetchSheet'

/**
 * Opens a document in the system's viewer. That has no place for Download and Open in…, so they are
 * on a sheet that stays open beneath it.
 */
export function useDocumentSheet(serverId: string): (entry: FileEntry) => void {
  const { services, previews, toasts } = useCore()
  const sheets = useSheets()
  const downloadsFor = useDownloadActions(serverId)

  return (entry) =>
    sheets.open((close) => {
      const { download, openIn } = downloadsFor([entry], close)
      return (
        <FetchSheet
          source={previews.sourceFor(serverId)}
          entry={entry}
          onFetched={(file) => services.fileDialogs.view(file).catch(toasts.showError)}
          onClose={close}
          footer={[download, openIn].map(({ glyph, label, onPress }) => (
            <Button key={label} look="tinted" glyph={glyph} label={label} onPress={onPress} />
          ))}
        />
      )
    })
}
