import SettingRow from '@/components/common/SettingRow'
import { useQuestions } from '@/components/common/useQuestions'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { describeTaskFolder } from '@/lib/downloads/quickShare'
import { ROOT } from '@/lib/files/paths'
import type { Place } from '@/types/files'

interface Props {
  place: Place
  label?: string
  disabled?: boolean
  onChange: (place: Place) => void
}

/** Shows where a download will go, and lets the user choose another folder of that server. */
export default function TaskFolderRow({ place, label = 'Destination', disabled, onChange }: Props) {
  const { offer } = useQuestions()
  const pickFolder = useDestinationPicker()
  const { serverId } = place

  async function browse(): Promise<void> {
    const path = await pickFolder({ serverId, startAt: place.path })
    if (path) onChange({ serverId, path })
  }

  function offerDefaultToo(): void {
    offer({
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
