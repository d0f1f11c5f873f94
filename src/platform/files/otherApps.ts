import type * as DocumentViewer from '@react-native-documents/viewer'
import { shareAsync } from 'expo-sharing'

import { extensionOf } from '@/lib/files/fileKinds'
import { nameOf } from '@/lib/files/paths'
import type { LocalPath } from '@/types/localFiles'

import { fileToRead, uriOf } from './fileUris'

export function shareFile(path: LocalPath): Promise<void> {
  return shareAsync(uriOf(path), { mimeType: mimeTypeOf(path) })
}

/** Quick Look on iOS, and the user's own viewer on Android. */
export async function viewFile(path: LocalPath): Promise<void> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch does not need it.
  const viewer: typeof DocumentViewer = require('@react-native-documents/viewer')
  const { viewDocument, isErrorWithCode, errorCodes } = viewer
  try {
    await viewDocument({
      uri: uriOf(path),
      mimeType: mimeTypeOf(path),
      headerTitle: nameOf(path),
      presentationStyle: 'pageSheet',
    })
  } catch (error) {
    const hasNoViewer = isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
    if (!hasNoViewer) throw error
    await shareFile(path)
  }
}

/** Android finds no type for a name with a space or a `#`, so it is asked about a plain name. */
function mimeTypeOf(path: LocalPath): string {
  return fileToRead(`cache/file.${extensionOf(nameOf(path))}`).type || '*/*'
}
