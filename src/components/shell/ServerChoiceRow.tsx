import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useServer } from '@/context/useServers'

import { useServerChoices } from './useServerChoices'

interface Props {
  serverId: string
  disabled?: boolean
  onChoose: (serverId: string) => void
}

/** Shows which server something will go to, and lets the user choose another. */
export default function ServerChoiceRow({ serverId, disabled, onChoose }: Props) {
  const { showMenu } = useDialogs()
  const server = useServer(serverId)
  const actions = useServerChoices(serverId, onChoose)
  return (
    <SettingRow
      glyph="server"
      label="Server"
      hint={server?.name ?? 'Deleted. Choose another.'}
      disabled={disabled}
      onPress={() => showMenu({ title: 'Server', actions })}
    />
  )
}
