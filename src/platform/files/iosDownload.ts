import { isEqual, once } from 'es-toolkit'
import { type DownloadPauseState, DownloadTask, type DownloadTaskOptions } from 'expo-file-system'
import { addNetworkStateListener } from 'expo-network'

import { createEmitter } from '@/lib/emitter'
import { isWithin } from '@/lib/files/paths'
import { phoneForeground } from '@/platform/phoneForeground'
import type { Unsubscribe } from '@/types/device'
import type { DownloadRequest, LocalPath } from '@/types/localFiles'

import { fileToWrite } from './fileUris'
import { withStallTimeout } from './withStallTimeout'

/** Kept in memory only, since resume data holds the session id. */
const paused = new Map<LocalPath, DownloadPauseState>()
const foldersToPause = createEmitter<LocalPath>()

export const pauseDownloadsIn = foldersToPause.emit

/**
 * iOS throws away what it has fetched when a download fails, and keeps it after a pause. So a
 * download is paused when its connection is about to end, and then rejects like one that broke.
 */
export function downloadOnIos(fileRequest: DownloadRequest): Promise<void> {
  return withStallTimeout(fileRequest, async ({ report, signal, ...controls }) => {
    const options: DownloadTaskOptions = {
      ...controls,
      onProgress: ({ bytesWritten }) => report(bytesWritten),
    }
    const state = takePaused(fileRequest)
    const task = state
      ? DownloadTask.fromSavable(state, options)
      : new DownloadTask(fileRequest.target.url, fileToWrite(fileRequest.path), options)

    const endsWhenSuspended = controls.sessionType === 'foreground'
    const stopWatching = watchTask(task, { path: fileRequest.path, signal, endsWhenSuspended })
    const file = await (state ? task.resumeAsync() : task.downloadAsync()).finally(stopWatching)
    if (file) return

    paused.set(fileRequest.path, task.savable())
    if (endsWhenSuspended) await untilInForeground()
    throw new Error('The download was paused')
  })
}

/** A resumed task repeats its first request, so it is of no use after a new login or address. */
function takePaused({ path, target }: DownloadRequest): DownloadPauseState | null {
  const state = paused.get(path)
  paused.delete(path)
  if (!state?.resumeData) return null
  return state.url === target.url && isEqual(state.headers, target.headers) ? state : null
}

interface Watch extends Pick<DownloadRequest, 'path' | 'signal'> {
  endsWhenSuspended: boolean
}

/** Pauses the task when its connection is about to end. An abort cancels it, unless it is pausing. */
function watchTask(task: DownloadTask, { path, signal, endsWhenSuspended }: Watch): Unsubscribe {
  const cancel = () => task.cancel()
  const pause = once(() => {
    signal.removeEventListener('abort', cancel)
    if (task.state === 'active') task.pause()
  })
  signal.addEventListener('abort', cancel)
  const stopWatchingFolders = foldersToPause.subscribe((folder) => {
    if (isWithin(path, folder)) pause()
  })
  // The app's own network service waits for a change to settle, which would be too late here.
  const network = addNetworkStateListener(({ isConnected }) => {
    if (!isConnected) pause()
  })
  const stopWatchingForeground = phoneForeground.onChange((isActive) => {
    if (endsWhenSuspended && !isActive) pause()
  })
  return () => {
    network.remove()
    stopWatchingFolders()
    stopWatchingForeground()
  }
}

async function untilInForeground(): Promise<void> {
  if (phoneForeground.isActive()) return
  await new Promise<void>((resolve) => {
    const unsubscribe = phoneForeground.onChange(() => {
      unsubscribe()
      resolve()
    })
  })
}
