import { useController, useWatch } from 'react-hook-form'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import GroupCard from '@/components/common/GroupCard'
import SegmentedControl from '@/components/common/SegmentedControl'
import { CONNECTION_NAMES, describeAddress, PLAIN_HTTP_WARNING } from '@/lib/servers/describeServer'
import { previewConnection, type ServerFormValues } from '@/lib/servers/formValues'

import FormText from './FormText'
import { useAddressFields } from './useAddressFields'

interface Props {
  hasStoredPassword: boolean
  onSubmit?: () => void
}

const CHOICES = (['relay', 'address'] as const).map((value) => ({
  value,
  label: CONNECTION_NAMES[value],
}))

/** The three fields that have to be typed. */
export default function SignInFields({ hasStoredPassword, onSubmit }: Props) {
  const { field: connType } = useController<ServerFormValues, 'connType'>({ name: 'connType' })
  const { isHttps, spreadAddress } = useAddressFields()
  const preview = previewConnection(useWatch<ServerFormValues>())
  const kind = preview?.connType === 'relay' ? 'QuickConnect ID ' : ''
  const destination = preview && `Connects to ${kind}${describeAddress(preview)}`

  return (
    <GroupCard>
      <SegmentedControl
        label="Connection type"
        choices={CHOICES}
        value={connType.value}
        onChange={connType.onChange}
      />
      <AppText variant="hint" tone="inkSoft">
        The Relay ID is your QuickConnect ID.
      </AppText>
      {connType.value === 'relay' ? (
        <FormText
          name="relayId"
          next="username"
          label="QuickConnect ID"
          placeholder="my-nas"
          hint={destination ?? 'The ID itself, or any quickconnect.to link'}
          keyboardType="url"
        />
      ) : (
        <>
          <FormText
            name="host"
            next="username"
            label="Host"
            placeholder="192.168.1.20 or nas.example.org"
            hint={destination ?? 'A name, an IP address or a link to DSM'}
            keyboardType="url"
            onBlur={spreadAddress}
          />
          {!isHttps && <Banner message={PLAIN_HTTP_WARNING} />}
        </>
      )}
      <FormText
        name="username"
        next="password"
        label="Username"
        placeholder="Your DSM account"
        autoComplete="username"
      />
      <FormText
        name="password"
        label="Password"
        isSecret
        autoComplete="current-password"
        placeholder={hasStoredPassword ? 'Unchanged' : undefined}
        hint="Kept only in this device’s keychain"
        onSubmitEditing={onSubmit}
      />
    </GroupCard>
  )
}
