import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { Action } from '@/components/common/ActionSheet'
import AppText from '@/components/common/AppText'
import Glyph from '@/components/common/Glyph'
import TopBar from '@/components/common/TopBar'
import Touchable from '@/components/common/Touchable'
import { useDialogs } from '@/components/common/useDialogs'
import TransfersButton from '@/components/transfers/TransfersButton'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useActiveServer } from '@/context/useServers'
import { MAX_BAR_TEXT_SCALE } from '@/theme/metrics'

import { useServerChoices } from './useServerChoices'

interface Props {
  onBack?: () => void
  /** The screen's own buttons. */
  children?: ReactNode
}

/** The header of the tabs that show a server. */
export default function ServerBar({ onBack, children }: Props) {
  return (
    <TopBar title={<ServerSwitcher />} onBack={onBack}>
      {children}
      <TransfersButton />
    </TopBar>
  )
}

function ServerSwitcher() {
  const core = useCore()
  const navigation = useRootNavigation()
  const { showMenu } = useDialogs()
  const active = useActiveServer()
  const choices = useServerChoices(active?.id, core.activateServer)
  const name = active?.name ?? 'No server'

  function openMenu(): void {
    const manage: Action = {
      glyph: 'settings',
      label: 'Manage servers',
      onPress: () => navigation.navigate('Servers', undefined, { pop: true }),
    }
    showMenu({ title: 'Switch server', actions: [...choices, manage] })
  }

  return (
    <Touchable aria-label={`Switch server, now ${name}`} onPress={openMenu} style={styles.switcher}>
      <Glyph name="server" size={20} tone="accent" />
      <AppText
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <Glyph name="chevronDown" size={18} tone="inkSoft" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
})
