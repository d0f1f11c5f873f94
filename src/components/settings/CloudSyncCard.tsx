import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import StatusDot from '@/components/common/StatusDot'
import { useCore } from '@/context/useCore'
import { useLocale } from '@/context/useLocale'
import { usePrefs } from '@/context/usePrefs'
import {
  CLOUD_LABELS,
  describeCloudStatus,
  describeSkippedRecords,
} from '@/lib/cloud/describeCloud'

const TONES = { checking: 'accent', checked: 'ok', paused: 'caution', failed: 'error' } as const

export default function CloudSyncCard() {
  const locale = useLocale()
  const { cloudSync, services } = useCore()
  const { kind } = services.syncStore
  const isOn = usePrefs((prefs) => prefs.cloudSyncEnabled)
  const { status } = useStore(cloudSync.store)

  return (
    <GroupCard title={CLOUD_LABELS[kind].title}>
      <SettingSwitch
        label={CLOUD_LABELS[kind].switchLabel}
        hint={CLOUD_LABELS[kind].hint}
        value={isOn}
        onChange={(turnOn) => (turnOn ? cloudSync.turnOn() : cloudSync.turnOff())}
      />
      <View style={styles.status}>
        <StatusDot tone={isOn ? TONES[status.phase] : 'inkSoft'} />
        <AppText variant="note" tone="inkSoft" style={styles.statusText}>
          {isOn ? describeCloudStatus(status, kind, locale) : CLOUD_LABELS[kind].off}
        </AppText>
      </View>
      {isOn &&
        describeSkippedRecords(status).map((warning) => (
          <AppText key={warning} variant="hint" tone="caution">
            {warning}
          </AppText>
        ))}
      {isOn && status.phase === 'paused' && (
        <Button look="tinted" label="Sync with this account" onPress={cloudSync.turnOn} />
      )}
      {isOn && status.phase === 'failed' && (
        <Button look="tinted" label="Try again" onPress={cloudSync.syncNow} />
      )}
    </GroupCard>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  statusText: { flex: 1 },
})
