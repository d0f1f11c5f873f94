import { mapKeys, noop } from 'es-toolkit'
import { type UploadResult, UploadType } from 'expo-file-system'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'

import type { FileTransport, UploadRequest } from '@/types/localFiles'

import { downloadOnAndroid } from './androidDownload'
import { fileToRead } from './fileUris'
import { downloadOnIos, pauseDownloadsIn } from './iosDownload'
import { uploadOnIos } from './iosUpload'
import { allowWhileSuspended, withStallTimeout } from './withStallTimeout'

const KEEP_AWAKE_TAG = 'transfers'
const isIos = Platform.OS === 'ios'

export const phoneFileTransport: FileTransport = {
  async upload(fileRequest) {
    const response = await (isIos ? uploadOnIos : uploadOnAndroid)(fileRequest)
    return { ...response, headers: mapKeys(response.headers, (_value, name) => name.toLowerCase()) }
  },
  download: isIos ? downloadOnIos : downloadOnAndroid,
  // Android keeps what an aborted download has fetched.
  pauseDownloadsIn: isIos ? pauseDownloadsIn : noop,
  allowWhileSuspended,
  keepAwake(isOn) {
    const change = isOn ? activateKeepAwakeAsync : deactivateKeepAwake
    // Android refuses while the app has no window, and then there is no screen to keep awake.
    change(KEEP_AWAKE_TAG).catch(noop)
  },
  copiesUploads: isIos,
  runsInBackground: isIos,
}

function uploadOnAndroid(fileRequest: UploadRequest): Promise<UploadResult> {
  return withStallTimeout(fileRequest, ({ report, ...controls }) =>
    fileToRead(fileRequest.uri).upload(fileRequest.target.url, {
      ...controls,
      uploadType: UploadType.MULTIPART,
      fieldName: fileRequest.fieldName,
      // Left to guess the type, Android throws on a name with '#'. DSM goes by the name alone.
      mimeType: 'application/octet-stream',
      parameters: fileRequest.fields,
      onProgress: ({ bytesSent }) => report(bytesSent),
    }),
  )
}
