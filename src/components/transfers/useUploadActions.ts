import type { Action } from '@/components/common/ActionSheet'
import { useBusySheet } from '@/components/common/useBusySheet'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { describeCount } from '@/lib/format'
import type { ServerPath } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'

import { useQueuedToast } from './useQueuedToast'

/** The ways to upload into a folder, for its "+" menu. */
export function useUploadActions(folder: ServerPath): Action[] {
  const { services, transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const showWhile = useBusySheet()
  const showQueued = useQueuedToast()

  async function upload(files: PickedFile[]): Promise<void> {
    if (files.length === 0) return
    toasts.show(`Preparing ${describeCount(files.length, 'item')}`)
    const queued = await transfers.upload(folder, files, askAboutClash)
    if (queued.length > 0) showQueued('Uploading', queued)
  }

  function uploadDocuments(): void {
    services.fileDialogs.pickDocuments({ multiple: true }).then(upload).catch(toasts.showError)
  }

  function offerDocuments(): void {
    toasts.showFailure('Photos could not be opened.', {
      label: 'Pick files',
      onPress: uploadDocuments,
    })
  }

  function uploadPhotos(): void {
    showWhile('Getting photos and videos', services.fileDialogs.pickPhotos())
      .then(upload, offerDocuments)
      .catch(toasts.showError)
  }

  return [
    { glyph: 'upload', label: 'Upload files', onPress: uploadDocuments },
    { glyph: 'photos', label: 'Upload photos and videos', onPress: uploadPhotos },
  ]
}
