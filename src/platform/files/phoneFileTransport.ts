import { mapKeys, noop } from 'es-toolkit'
import { UploadType } from 'expo-file-system'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'

import type { HttpResponse } from '@/types/http'
import type { FileTransport, UploadRequest } from '@/types/localFiles'

import { downloadOnAndroid } from './androidDownload'
import { fileToRead } from './fileUris'
import { downloadOnIos } from './iosDownload'
import { withStallTimeout } from './withStallTimeout'

const KEEP_AWAKE_TAG = 'transfers'
const isIos = Platform.OS === 'ios'

// iOS decomposes accents and Hangul in a file's name, except for the characters in this range.
const DECOMPOSED_ON_IOS = /[^\u2000-\u2fff]+/g

export const phoneFileTransport: FileTransport = {
  upload,
  download: isIos ? downloadOnIos : downloadOnAndroid,
  sentName: (name) =>
    isIos ? name.replace(DECOMPOSED_ON_IOS, (run) => run.normalize('NFD')) : name,
  keepAwake(isOn) {
    const change = isOn ? activateKeepAwakeAsync : deactivateKeepAwake
    // Android refuses while the app has no window, and then there is no screen to keep awake.
    change(KEEP_AWAKE_TAG).catch(noop)
  },
  copiesUploads: isIos,
  runsInBackground: isIos,
}

async function upload(fileRequest: UploadRequest): Promise<HttpResponse> {
  const response = await withStallTimeout(fileRequest, ({ report, ...controls }) =>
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
  return { ...response, headers: mapKeys(response.headers, (_value, name) => name.toLowerCase()) }
}
