import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { toggleAirplaneMode } from './airplaneMode'
import PanelButton from './PanelButton'
import { shareLink } from './panelShares'
import { panelStore, showNotice } from './panelStore'

interface Props {
  onAddDemoServers: () => void
  onShareFile: () => void
}

/** A strip above the app, so it covers nothing. Once hidden, it is back after a reload. */
export default function DevPanel({ onAddDemoServers, onShareFile }: Props) {
  const { isAirplaneMode, notice } = useStore(panelStore)
  const [isHidden, setIsHidden] = useState(false)
  if (isHidden && !notice) return null

  return (
    <SafeAreaView testID="dev-panel" edges={['top', 'left', 'right']} style={styles.panel}>
      <View style={styles.buttons}>
        <PanelButton label="Add demo servers" onPress={onAddDemoServers} />
        <PanelButton label="Airplane mode" isOn={isAirplaneMode} onPress={toggleAirplaneMode} />
        <PanelButton label="Share a link" onPress={shareLink} />
        <PanelButton label="Share a file" onPress={onShareFile} />
        <PanelButton label="Hide" onPress={() => setIsHidden(true)} />
      </View>
      {notice && <PanelButton label={notice} onPress={() => showNotice(null)} />}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#455a64' },
  buttons: { flexDirection: 'row' },
})
