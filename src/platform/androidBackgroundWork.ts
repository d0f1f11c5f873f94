import { noop, once, withTimeout } from 'es-toolkit'
import { PermissionsAndroid } from 'react-native'

import type { BackgroundNotice, BackgroundWork } from '@/types/device'

// Android can refuse the service without a word, and its task is then never called.
const START_TIMEOUT_MS = 10_000

export function createAndroidBackgroundWork(): BackgroundWork {
  let isRunning = false
  // A refusal only hides the notification. Before Android 13 nothing is asked.
  const askToNotify = once(() =>
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch(noop),
  )

  return {
    isRunning: () => isRunning,
    show: (notice) => library().updateNotification(notificationOf(notice)),

    async start(notice) {
      await withTimeout(() => startService(notice), START_TIMEOUT_MS)
      isRunning = true
      void askToNotify()
    },

    async stop() {
      isRunning = false
      await library().stop()
    },
  }
}

/** Resolves once the task is called. Android ends an app that stops its service before that. */
function startService(notice: BackgroundNotice): Promise<void> {
  return new Promise((resolve, reject) => {
    // The queue does the work. The task only has to last, which keeps timers running.
    function task(): Promise<void> {
      resolve()
      return new Promise(noop)
    }

    library()
      .start(task, {
        ...notificationOf(notice),
        taskName: 'transfers',
        taskTitle: 'Transferring files',
        taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
        // plugins/withTransferService.ts declares the same type.
        foregroundServiceType: ['dataSync'],
      })
      .catch(reject)
  })
}

interface Notification {
  taskDesc: string
  progressBar: { max: number; value: number }
}

function notificationOf({ text, percent }: BackgroundNotice): Notification {
  return { taskDesc: text, progressBar: { max: 100, value: percent } }
}

function library(): typeof import('react-native-background-actions').default {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch has no use for it, and it throws on iOS.
  return require('react-native-background-actions').default
}
