import { type ComponentProps, useRef } from 'react'
import { useController, useForm } from 'react-hook-form'

import { useCore } from '@/context/useCore'
import { describeError } from '@/lib/errors'

import AppText from './AppText'
import BottomSheet from './BottomSheet'
import Button from './Button'
import TextField from './TextField'

interface Props {
  title: string
  message?: string
  field: ComponentProps<typeof TextField>
  initialText?: string
  submitLabel: string
  /** What it throws is shown under the field, and the text stays. It closes the sheet when done. */
  onSubmit: (text: string) => Promise<void> | void
  onDismiss: () => void
}

/** Asks for one line of text. */
export default function PromptSheet(props: Props) {
  const { title, message, field, initialText = '', submitLabel, onSubmit, onDismiss } = props
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialText },
  })
  const text = useController({ control, name: 'text' })

  const { toasts } = useCore()
  const isDismissed = useRef(false)

  async function send(values: { text: string }): Promise<void> {
    try {
      await onSubmit(values.text)
    } catch (error) {
      if (isDismissed.current) toasts.showFailure(`${title}: ${describeError(error)}`)
      else setError('text', { message: describeError(error) })
    }
  }

  const submit = () => handleSubmit(send)()

  function dismiss(): void {
    isDismissed.current = true
    onDismiss()
  }

  return (
    <BottomSheet
      title={title}
      // What has been submitted can no longer be discarded. It goes on without the sheet.
      hasUnsavedText={formState.isDirty && !formState.isSubmitting}
      onDismiss={dismiss}
      footer={<Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submit} />}
    >
      {!!message && <AppText tone="inkSoft">{message}</AppText>}
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={text.field.value}
        error={text.fieldState.error?.message}
        onChangeText={text.field.onChange}
        onSubmitEditing={formState.isSubmitting ? undefined : submit}
      />
    </BottomSheet>
  )
}
