import SettingRow from '@/components/common/SettingRow'
import { useDialogs } from '@/components/common/useDialogs'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { describeTaskFolder } from '@/lib/downloadStation/quickShare'
import { ROOT } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'

interface Props {
  place: ServerPath
  label?: string
  disabled?: boolean
  onChange: (place: ServerPath) => void
}

/** Shows where a download will go, and lets the user choose another folder of that server. */
export default function TaskFolderRow({ place, label = 'Destination', disabled, onChange }: Props) {
  const { showMenu } = useDialogs()
  const pickFolder = useDestinationPicker()
  const { serverId } = place

  async function browse(): Promise<void> {
    const path = await pickFolder({ serverId, startAt: place.path })
    if (path) onChange({ serverId, path })
  }

  function offerDefaultToo(): void {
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
      hint={describeTaskFolder(place.path)}
      disabled={disabled}
      onPress={place.path === ROOT ? browse : offerDefaultToo}
    />
  )
}
