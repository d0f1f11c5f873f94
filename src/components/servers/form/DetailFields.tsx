import { useWatch } from 'react-hook-form'

import ErrorText from '@/components/common/ErrorText'
import GroupCard from '@/components/common/GroupCard'
import SettingSwitch from '@/components/common/SettingSwitch'
import { useCore } from '@/context/useCore'
import type { ServerFormValues } from '@/lib/servers/formValues'

import FormSwitch from './FormSwitch'
import FormText from './FormText'
import FurtherAddresses from './FurtherAddresses'
import NameField from './NameField'
import { useAddressFields } from './useAddressFields'

/** The fields that most owners can leave as they are. */
export default function DetailFields() {
  const canPin = useCore().services.tunnel !== null
  const hasAddress = useWatch<ServerFormValues, 'connType'>({ name: 'connType' }) === 'address'
  const { isHttps, httpsError, switchHttps } = useAddressFields()

  return (
    <GroupCard title="Details">
      <NameField />
      {hasAddress && (
        <>
          <FormText name="port" label="Port" keyboardType="number-pad" />
          <SettingSwitch label="HTTPS" value={isHttps} onChange={switchHttps} />
          <ErrorText message={httpsError} />
        </>
      )}
      <FormSwitch
        name="allowSelfSigned"
        label="Allow self-signed certificate"
        hint={canPin ? 'Trusts only the one that you approve' : 'Not available in this build'}
      />
      {hasAddress && <FurtherAddresses />}
    </GroupCard>
  )
}
