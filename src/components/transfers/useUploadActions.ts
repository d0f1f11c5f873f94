import type { Action } from '@/components/common/ActionSheet'
import { useBusySheet } from '@/components/common/useBusySheet'
import { useCore } from '@/context/useCore'
import type { ServerPath } from '@/types/files'

import { useUpload } from './useUpload'

/** The ways to upload into a folder, for its "+" menu. */
export function useUploadActions(folder: ServerPath): Action[] {
  const { services, toasts } = useCore()
  const showWhile = useBusySheet()
  const upload = useUpload(folder)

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
