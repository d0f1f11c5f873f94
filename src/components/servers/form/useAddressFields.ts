import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import { fieldsFromAddress, portForScheme, type ServerFormValues } from '@/lib/servers/formValues'

interface AddressFields {
  isHttps: boolean
  httpsError: string | undefined
  /** Moves the port and scheme of a pasted URL to their own fields. */
  spreadAddress: () => void
  switchHttps: (https: boolean) => void
}

/** The host, the port and the HTTPS switch, which a pasted URL sets together. */
export function useAddressFields(): AddressFields {
  const { control, getValues, setValues } = useFormContext<ServerFormValues>()
  const { errors, isSubmitted } = useFormState({ control })
  const [host, isSwitchedOn] = useWatch({ control, name: ['host', 'https'] })
  const pasted = fieldsFromAddress(host)

  function change(values: Partial<ServerFormValues>): void {
    setValues(values, { shouldDirty: true, shouldValidate: isSubmitted })
  }

  return {
    isHttps: pasted.https ?? isSwitchedOn,
    httpsError: errors.https?.message,
    spreadAddress: () => change(pasted),
    // The scheme of a pasted URL would overrule the switch, so the URL is taken apart as well.
    switchHttps: (https) =>
      change({ ...pasted, https, port: portForScheme(pasted.port ?? getValues('port'), https) }),
  }
}
