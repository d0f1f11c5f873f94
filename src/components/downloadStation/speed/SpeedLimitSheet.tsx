import { valibotResolver } from '@hookform/resolvers/valibot'
import { mapValues, pickBy } from 'es-toolkit'
import { Controller, useForm } from 'react-hook-form'

import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import TextField from '@/components/common/TextField'
import { useCore } from '@/context/useCore'
import { limitsFormSchema } from '@/lib/downloadStation/speedLimits'
import type { SpeedLimits } from '@/types/downloadStation'

interface Props {
  title: string
  serverId: string
  limits: SpeedLimits
  onClose: () => void
}

const FIELDS: { name: keyof SpeedLimits; label: string; hint?: string }[] = [
  { name: 'torrentDown', label: 'Torrent download, KiB/s' },
  { name: 'torrentUp', label: 'Torrent upload, KiB/s' },
  {
    name: 'webDown',
    label: 'Web and FTP download, KiB/s',
    hint: 'This one applies to tasks that are added or resumed from now on.',
  },
]

export default function SpeedLimitSheet({ title, serverId, limits, onClose }: Props) {
  const { connections, toasts } = useCore()
  const defaultValues = mapValues(limits, (limit) => (limit > 0 ? String(limit) : ''))
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(limitsFormSchema),
    defaultValues,
  })
  const { isDirty, isSubmitting } = formState

  const save = handleSubmit(async (typed) => {
    const changed = pickBy(typed, (limit, name) => limit !== limits[name])
    try {
      if (Object.keys(changed).length > 0)
        await connections.clientFor(serverId).setSpeedLimits(changed)
      onClose()
      toasts.show('Speed limit saved')
    } catch (error) {
      toasts.showError(error)
    }
  })

  return (
    <BottomSheet
      title={title}
      hasUnsavedText={isDirty && !isSubmitting}
      onDismiss={onClose}
      footer={<Button label="Save" isBusy={isSubmitting} onPress={save} />}
    >
      {FIELDS.map(({ name, ...texts }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              {...texts}
              inputMode="numeric"
              placeholder="No limit"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </BottomSheet>
  )
}
