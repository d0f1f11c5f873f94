import { valibotResolver } from '@hookform/resolvers/valibot'
import { cloneDeep, isEqual } from 'es-toolkit'
import { useEffect, useEffectEvent, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type { GenericSchema } from 'valibot'

import { useCore } from '@/context/useCore'
import { useConnectionProblem, useNeedsPassword, useServer } from '@/context/useServers'
import { hasKind, isCertificateError } from '@/lib/api/nasError'
import { errorCodeOf } from '@/lib/errorCodes'
import { describeError } from '@/lib/errors'
import { serverFormSchema, type ServerSubmission } from '@/lib/servers/form'
import { initialValues, mergeEdits, type ServerFormValues } from '@/lib/servers/formValues'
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
  /** Tests as if self-signed certificates were allowed, and allows them once one is approved. */
  reviewCertificate: () => void
  cancel: () => void
}

/** Edits the server with that id, or adds one if there is none. */
export function useServerForm(serverId: string): ServerForm {
  const { services, servers } = useCore()
  const { foreground } = services
  const server = useServer(serverId)
  const problem = useConnectionProblem(serverId)
  const hasNewCertificate = isCertificateError(problem)
  const hasStoredPassword = !useNeedsPassword(server) && server !== undefined && !hasNewCertificate
  const [failure, setFailure] = useState<unknown>(hasNewCertificate ? problem : null)
  const [outcome, setOutcome] = useState<SetupOutcome | null>(null)
  const [original, setOriginal] = useState(() => initialValues(server ?? null))
  // The form holds the fields of both connection types, and the schema reads those of one.
  const schema = serverFormSchema(hasStoredPassword) as GenericSchema<
    ServerFormValues,
    ServerSubmission
  >
  const form = useForm<ServerFormValues, unknown, ServerSubmission>({
    defaultValues: original,
    resolver: valibotResolver(schema),
  })
  const { testAndSave, cancel } = useTestAndSave(serverId, () =>
    form.setValue('allowSelfSigned', true, { shouldDirty: true }),
  )

  function showEditFromElsewhere(): void {
    const theirs = initialValues(servers.find(serverId) ?? null)
    form.reset(mergeEdits(original, form.getValues(), theirs), { keepDefaultValues: true })
    setOriginal(theirs)
  }

  async function test(submission: ServerSubmission): Promise<void> {
    Keyboard.dismiss()
    setFailure(null)
    try {
      setOutcome(await testAndSave(submission))
    } catch (error) {
      if (errorCodeOf(error) === 'editedElsewhere') showEditFromElsewhere()
      if (hasKind(error, 'passwordNeeded')) {
        form.setError('password', { message: describeError(error) }, { shouldFocus: true })
      } else if (!hasKind(error, 'cancelled')) {
        setFailure(error)
      }
    }
  }

  const submit = () => form.handleSubmit(test)()
  const reviewCertificate = () =>
    form.handleSubmit(({ settings, ...rest }) =>
      test({ ...rest, settings: { ...settings, allowSelfSigned: true } }),
    )()

  // On iOS the first test of a home address fails while the phone asks about the local network.
  const testAgain = useEffectEvent(() => submit())
  useEffect(() => {
    if (!hasKind(failure, 'localNetworkDenied')) return undefined
    const tested = cloneDeep(form.getValues())
    return foreground.onChange((isActive) => {
      if (isActive && isEqual(form.getValues(), tested)) void testAgain()
    })
  }, [foreground, failure, form])

  return { form, hasStoredPassword, failure, outcome, submit, reviewCertificate, cancel }
}
