import { useStore } from 'zustand'

import GroupCard from '@/components/common/GroupCard'
import SettingRow from '@/components/common/SettingRow'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'

const HINT = 'Uploads and downloads wait for Wi-Fi. Browsing and streaming do not.'
const WHEN_SUSPENDED = 'With this on, transfers also stop when you leave Farbay.'

export default function TransfersCard() {
  const { services, transfers } = useCore()
  const navigation = useRootNavigation()
  const isWifiOnly = useStore(transfers.gate.store, (state) => state.isWifiOnly)
  return (
    <GroupCard title="Uploads and downloads">
      <SettingSwitch
        label="Wi-Fi only"
        hint={services.fileTransport.runsInBackground ? `${HINT} ${WHEN_SUSPENDED}` : HINT}
        value={isWifiOnly}
        onChange={transfers.gate.setWifiOnly}
      />
      <SettingRow
        glyph="phone"
        label="On this phone"
        hint="See your downloads, and free up space"
        onPress={() => navigation.navigate('PhoneFolder', {})}
      />
    </GroupCard>
  )
}
