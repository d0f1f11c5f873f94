import { valibotResolver } from '@hookform/resolvers/valibot'
import { cloneDeep, isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type { GenericSchema } from 'valibot'

import { useCore } from '@/context/useCore'
import { useNeedsPassword, useServer } from '@/context/useServers'
import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { serverFormSchema, type ServerSubmission } from '@/lib/servers/form'
import { initialValues, type ServerFormValues } from '@/lib/servers/formValues'
import type { SetupOutcome } from '@/stores/servers/testAndSave'

import { useTestAndSave } from '../useTestAndSave'

interface ServerForm {
  form: UseFormReturn<ServerFormValues, unknown, ServerSubmission>
  hasStoredPassword: boolean
  /** Why the last test failed. */
  failure: unknown
  /** Null until the server has been saved. */
  outcome: SetupOutcome | null
  submit: () => void
  cancel: () => void
}

/** Edits the server with that id, or adds one if there is none. */
export function useServerForm(serverId: string): ServerForm {
  const { foreground } = useCore().services
  const server = useServer(serverId)
  const hasStoredPassword = !useNeedsPassword(server) && server !== undefined
  const { testAndSave, cancel } = useTestAndSave(serverId)
  const [failure, setFailure] = useState<unknown>(null)
  const [outcome, setOutcome] = useState<SetupOutcome | null>(null)
  // The form holds the fields of both connection types, and the schema reads those of one.
  const schema = serverFormSchema(hasStoredPassword) as GenericSchema<
    ServerFormValues,
    ServerSubmission
  >
  const form = useForm<ServerFormValues, unknown, ServerSubmission>({
    defaultValues: initialValues(server ?? null),
    resolver: valibotResolver(schema),
  })

  const submit = form.handleSubmit(async (submission) => {
    Keyboard.dismiss()
    setFailure(null)
    try {
      setOutcome(await testAndSave(submission))
    } catch (error) {
      if (hasKind(error, 'passwordNeeded')) {
        form.setError('password', { message: describeError(error) }, { shouldFocus: true })
      } else if (!hasKind(error, 'cancelled')) {
        setFailure(error)
      }
    }
  })

  // On iOS the first test of a home address fails while the phone asks about the local network.
  const testAgain = useEffectEvent(() => submit())
  useEffect(() => {
    if (!hasKind(failure, 'localNetworkDenied')) return undefined
    const tested = cloneDeep(form.getValues())
    return foreground.onChange((isActive) => {
      if (isActive && isEqual(form.getValues(), tested)) void testAgain()
    })
  }, [foreground, failure, form])

  return { form, hasStoredPassword, failure, outcome, submit: () => submit(), cancel }
}
