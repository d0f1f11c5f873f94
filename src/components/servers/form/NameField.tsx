import { useEffect, useRef } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import { type ServerFormValues, suggestName } from '@/lib/servers/formValues'

import FormText from './FormText'

/** The name follows the address until the user types one. */
export default function NameField() {
  const { control, getValues, setValue } = useFormContext<ServerFormValues>()
  const { isSubmitted } = useFormState({ control })
  const suggestion = suggestName(useWatch({ control }))
  const lastSuggestion = useRef('')

  useEffect(() => {
    if (getValues('name') !== lastSuggestion.current) return
    lastSuggestion.current = suggestion
    setValue('name', suggestion, { shouldValidate: isSubmitted })
  }, [suggestion, isSubmitted, getValues, setValue])

  return <FormText name="name" label="Display name" placeholder="Home" autoCapitalize="words" />
}
