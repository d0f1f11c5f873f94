import type { ComponentProps } from 'react'
import { Controller, type FieldPathByValue, useFormContext } from 'react-hook-form'

import TextField from '@/components/common/TextField'
import type { ServerFormValues } from '@/lib/servers/formValues'

type TextName = FieldPathByValue<ServerFormValues, string>

interface Props extends ComponentProps<typeof TextField> {
  name: TextName
  /** Where the keyboard's Next key leads. */
  next?: TextName
}

export default function FormText({ name, next, ...fieldProps }: Props) {
  const { control, setFocus } = useFormContext<ServerFormValues>()
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          returnKeyType={next ? 'next' : 'done'}
          submitBehavior={next ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={next && (() => setFocus(next))}
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      )}
    />
  )
}
