import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'

/** Asks when cloud sync pauses. After Cancel it stays paused, and Settings offers the choice. */
export function useCloudAccountQuestion(): void {
  const { cloudSync } = useCore()
  const { confirm } = useDialogs()
  const isPaused = useStore(cloudSync.store, ({ status }) => status.phase === 'paused')

  useEffect(() => {
    async function ask(): Promise<void> {
      const isAgreed = await confirm({
        title: 'Sync with this iCloud account?',
        message:
          'The iCloud account on this device has changed, so cloud sync is paused. If you go on, the names, addresses and usernames of your servers are copied to this account. Passwords are not.',
        confirmLabel: 'Sync with this account',
      })
      if (isAgreed) cloudSync.turnOn()
    }
    if (isPaused) void ask()
  }, [isPaused, confirm, cloudSync])
}
