import { useFormContext, useFormState, useWatch } from 'react-hook-form'

import Banner from '@/components/common/Banner'
import ErrorText from '@/components/common/ErrorText'
import SettingSwitch from '@/components/common/SettingSwitch'
import { PLAIN_HTTP_WARNING } from '@/lib/servers/describeServer'
import { fieldsFromAddress, portForScheme, type ServerFormValues } from '@/lib/servers/formValues'

import FormText from './FormText'

interface Props {
  /** The address that the form will use, in words. */
  destination: string | null
}

export default function AddressFields({ destination }: Props) {
  const { control, getValues, setValues } = useFormContext<ServerFormValues>()
  const { errors, isSubmitted } = useFormState({ control })
  const [host, isSwitchedOn] = useWatch({ control, name: ['host', 'https'] })
  const pasted = fieldsFromAddress(host)
  const isHttps = pasted.https ?? isSwitchedOn

  function change(values: Partial<ServerFormValues>): void {
    setValues(values, { shouldDirty: true, shouldValidate: isSubmitted })
  }

  /** The scheme of a pasted URL would overrule the switch, so the URL is taken apart as well. */
  function switchHttps(https: boolean): void {
    change({ ...pasted, https, port: portForScheme(pasted.port ?? getValues('port'), https) })
  }

  return (
    <>
      <FormText
        name="host"
        next="username"
        label="Host"
        hint={destination ?? 'A name, an IP address or a link to DSM'}
        keyboardType="url"
        onBlur={() => change(pasted)}
      />
      <FormText name="port" next="username" label="Port" keyboardType="number-pad" />
      <SettingSwitch label="HTTPS" value={isHttps} onChange={switchHttps} />
      <ErrorText message={errors.https?.message} />
      {!isHttps && <Banner message={PLAIN_HTTP_WARNING} />}
    </>
  )
}
