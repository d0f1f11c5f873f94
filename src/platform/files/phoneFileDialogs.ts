import { randomUUID } from 'expo-crypto'
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'
import { Platform } from 'react-native'

import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { FileDialogs, PickedFile } from '@/types/localFiles'

import { fileToRead, fileToWrite } from './fileUris'
import { shareFile, viewFile } from './otherApps'
import { saveToFolder } from './saveToFolder'

export const phoneFileDialogs: FileDialogs = {
  async pickDocuments({ multiple }) {
    // The picker's own copying would block Android's main thread.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false })
    return Promise.all((assets ?? []).map(fromDocument))
  },

  async pickPhotos() {
    // The system's picker needs no permission. With these options it converts nothing.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      quality: 1,
      exif: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    })
    return Promise.all((assets ?? []).map(fromPhoto))
  },

  share: shareFile,
  // Android's share sheet lists the apps that send a file on, and not those that open it.
  openIn: Platform.OS === 'android' ? viewFile : shareFile,
  view: viewFile,
  saveToFolder: Platform.OS === 'android' ? saveToFolder : null,
}

async function fromDocument(document: DocumentPickerAsset): Promise<PickedFile> {
  const { uri, name, size, lastModified: mtime } = document
  // iOS hands over a copy, which it soon removes. Android lends the document itself.
  if (!uri.startsWith('content:')) return { name, mtime, ...(await keep(uri, 'move')) }
  // DSM needs the length first, and some of Android's providers do not know it.
  if (!size) return { name, mtime, ...(await keep(uri, 'copy')) }
  return { name, mtime, uri, size }
}

async function fromPhoto({ uri, fileName, exif }: ImagePickerAsset): Promise<PickedFile> {
  const { name, lastModified } = new File(uri)
  // The file is the picker's fresh copy, so its own date is only that of the copying.
  const mtime = timeTaken(exif) || lastModified || Date.now()
  return { name: fileName ?? name, mtime, ...(await keep(uri, 'move')) }
}

/** NaN without a valid date. EXIF writes '2021:07:04 18:30:05', and only iOS passes its zone on. */
function timeTaken(exif: ImagePickerAsset['exif']): number {
  const [day, time] = String(exif?.DateTimeOriginal).split(' ')
  return Date.parse(`${day.replaceAll(':', '-')}T${time}${exif?.OffsetTimeOriginal ?? ''}`)
}

async function keep(uri: string, how: 'move' | 'copy'): Promise<Pick<PickedFile, 'uri' | 'size'>> {
  const path = `${SCRATCH_FOLDER}/${randomUUID()}`
  await new File(uri)[how](fileToWrite(path))
  return { uri: path, size: fileToRead(path).size }
}
