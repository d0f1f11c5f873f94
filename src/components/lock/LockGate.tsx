import { type ReactNode, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { LockedContext } from '@/context/useIsLocked'

import LockScreen from './LockScreen'
import SwitcherCover from './SwitcherCover'

interface Props {
  children: ReactNode
}

/** The app stays mounted behind the lock, so that it keeps its place and whatever was typed. */
export default function LockGate({ children }: Props) {
  const { appLock, services } = useCore()
  const { isOn, isLocked } = useStore(appLock.store)
  const hasFocus = useSyncExternalStore(services.lock.focus.onChange, services.lock.focus.isActive)
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.app, isLocked && styles.hidden]}
      >
        <LockedContext value={isLocked}>{children}</LockedContext>
      </View>
      {isLocked && <LockScreen />}
      {isOn && !isLocked && !hasFocus && <SwitcherCover />}
    </>
  )
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
})
