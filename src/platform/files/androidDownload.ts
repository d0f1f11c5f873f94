import { DownloadTask, type DownloadTaskOptions } from 'expo-file-system'

import type { DownloadRequest } from '@/types/localFiles'

import { fileToWrite } from './fileUris'
import { withStallTimeout } from './withStallTimeout'

/** Android writes straight into the file, and its resume data is just the byte to go on from. */
export async function downloadOnAndroid(fileRequest: DownloadRequest): Promise<void> {
  const { url } = fileRequest.target
  const file = fileToWrite(fileRequest.path)

  await withStallTimeout(fileRequest, ({ report, ...controls }) => {
    const options: DownloadTaskOptions = {
      ...controls,
      onProgress: ({ bytesWritten }) => report(bytesWritten),
    }
    if (!file.exists) return new DownloadTask(url, file, options).downloadAsync()
    const state = { url, fileUri: file.uri, isDirectory: false, resumeData: String(file.size) }
    return DownloadTask.fromSavable(state, options).resumeAsync()
  })
}
