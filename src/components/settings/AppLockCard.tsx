import { Platform } from 'react-native'
import { useStore } from 'zustand'

import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useCore } from '@/context/useCore'

const HINT =
  Platform.OS === 'android'
    ? 'Asks for your fingerprint or passcode at launch and after a minute away. Screenshots are blocked too.'
    : 'Asks for Face ID, Touch ID or your passcode at launch and after a minute away.'

export default function AppLockCard() {
  const { appLock } = useCore()
  const isOn = useStore(appLock.store, (state) => state.isOn)
  return (
    <GroupCard title="Privacy">
      <SettingSwitch label="App lock" hint={HINT} value={isOn} onChange={appLock.setOn} />
    </GroupCard>
  )
}
