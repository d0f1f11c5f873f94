import { useStore } from 'zustand'

import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useCore } from '@/context/useCore'

const HINT = 'Uploads and downloads wait for Wi-Fi. Browsing and streaming do not.'
const WHEN_SUSPENDED = 'With this on, transfers also stop when you leave Farbay.'

export default function TransfersCard() {
  const { services, transfers } = useCore()
  const isWifiOnly = useStore(transfers.gate.store, (state) => state.isWifiOnly)
  return (
    <GroupCard title="Uploads and downloads">
      <SettingSwitch
        label="Wi-Fi only"
        hint={services.fileTransport.runsInBackground ? `${HINT} ${WHEN_SUSPENDED}` : HINT}
        value={isWifiOnly}
        onChange={transfers.gate.setWifiOnly}
      />
    </GroupCard>
  )
}
