import { DownloadTask, type DownloadTaskOptions } from 'expo-file-system'

import type { DownloadErrand } from '@/types/localFiles'

import { fileToWrite } from './locate'
import { supervise } from './supervise'

/** Android writes straight into the file, and its resume data is just the byte to go on from. */
export async function downloadOnAndroid(errand: DownloadErrand): Promise<void> {
  const { url } = errand.target
  const file = fileToWrite(errand.path)

  await supervise(errand, ({ report, ...controls }) => {
    const options: DownloadTaskOptions = {
      ...controls,
      onProgress: ({ bytesWritten }) => report(bytesWritten),
    }
    if (!file.exists) return new DownloadTask(url, file, options).downloadAsync()
    const state = { url, fileUri: file.uri, isDirectory: false, resumeData: String(file.size) }
    return DownloadTask.fromSavable(state, options).resumeAsync()
  })
}
