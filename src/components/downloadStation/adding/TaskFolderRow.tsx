import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { describeTaskFolder } from '@/lib/downloadStation/quickShare'
import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

interface Props {
  destination: ServerPath
  label?: string
  disabled?: boolean
  onChange: (destination: ServerPath) => void
}

/** Shows where a download will go, and lets the user choose another folder of that server. */
export default function TaskFolderRow({
  destination,
  label = 'Destination',
  disabled,
  onChange,
}: Props) {
  const { showMenu } = useDialogs()
  const pickFolder = useDestinationPicker()
  const { serverId } = destination

  async function browse(): Promise<void> {
    const path = await pickFolder({ serverId, startAt: destination.path })
    if (path) onChange({ serverId, path })
  }

  function openMenu(): void {
    showMenu({
      title: label,
      actions: [
        { glyph: 'folderOpen', label: 'Choose a folder…', onPress: browse },
        {
          glyph: 'restore',
          label: describeTaskFolder(ROOT),
          onPress: () => onChange({ serverId, path: ROOT }),
        },
      ],
    })
  }

  return (
    <SettingRow
      glyph="folder"
      label={label}
      hint={describeTaskFolder(destination.path)}
      disabled={disabled}
      onPress={destination.path === ROOT ? browse : openMenu}
    />
  )
}
