import { useController, useWatch } from 'react-hook-form'

import GroupCard from '@/components/common/GroupCard'
import SegmentedControl from '@/components/common/SegmentedControl'
import { useCore } from '@/context/useCore'
import { CONNECTION_NAMES, describeAddress } from '@/lib/servers/describeServer'
import { previewConnection, type ServerFormValues } from '@/lib/servers/formValues'

import AddressFields from './AddressFields'
import FormSwitch from './FormSwitch'
import FormText from './FormText'
import FurtherAddresses from './FurtherAddresses'

const CHOICES = (['relay', 'address'] as const).map((value) => ({
  value,
  label: CONNECTION_NAMES[value],
}))

export default function ConnectionFields() {
  const canPin = useCore().services.tunnel !== null
  const { field: connType } = useController<ServerFormValues, 'connType'>({ name: 'connType' })
  const preview = previewConnection(useWatch<ServerFormValues>())
  const kind = preview?.connType === 'relay' ? 'QuickConnect ID ' : ''
  const destination = preview && `Connects to ${kind}${describeAddress(preview)}`

  return (
    <GroupCard title="Connection">
      <SegmentedControl
        label="Connection type"
        choices={CHOICES}
        value={connType.value}
        onChange={connType.onChange}
      />
      {connType.value === 'relay' ? (
        <FormText
          name="relayId"
          next="username"
          label="QuickConnect ID"
          hint={destination ?? 'The ID itself, or any quickconnect.to link'}
          keyboardType="url"
        />
      ) : (
        <AddressFields destination={destination} />
      )}
      <FormSwitch
        name="allowSelfSigned"
        label="Allow self-signed certificate"
        hint={canPin ? 'Trusts only the one that you approve' : 'Not available in this build'}
      />
      {connType.value === 'address' && <FurtherAddresses />}
    </GroupCard>
  )
}
