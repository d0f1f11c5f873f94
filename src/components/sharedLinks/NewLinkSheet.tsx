import { useState } from 'react'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/common/AppText'
import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import SegmentedControl from '@/components/common/SegmentedControl'
import TextField from '@/components/common/TextField'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { quoteName } from '@/lib/files/describeEntry'
import { describeAudience } from '@/lib/sharedLinks/describeLink'
import {
  findPasswordProblem,
  lastDayOf,
  type Lifetime,
  MAX_LINK_PASSWORD_LENGTH,
} from '@/lib/sharedLinks/linkOptions'
import type { FileEntry } from '@/types/files'
import type { SharedLink } from '@/types/sharedLinks'

interface Props {
  serverId: string
  entry: FileEntry
  /** Also called if the sheet was dismissed meanwhile, so that no public link goes unnoticed. */
  onCreated: (link: SharedLink) => void
  onClose: () => void
}

interface Terms {
  password: string
  lifetime: Lifetime
}

const LIFETIMES: { value: Lifetime; label: string }[] = [
  { value: 'forever', label: 'Never' },
  { value: 'week', label: 'In 7 days' },
  { value: 'month', label: 'In 30 days' },
]

export default function NewLinkSheet({ serverId, entry, onCreated, onClose }: Props) {
  const { services, connections } = useCore()
  const navigation = useRootNavigation()
  const [failure, setFailure] = useState<unknown>(null)
  const { control, formState, handleSubmit } = useForm<Terms>({
    defaultValues: { password: '', lifetime: 'week' },
    mode: 'onChange',
  })
  const password = useController({
    control,
    name: 'password',
    rules: { validate: findPasswordProblem },
  })
  const lifetime = useController({ control, name: 'lifetime' })
  const hasPassword = password.field.value !== ''

  // It calls the client itself, because a mutation would keep the password in its cache.
  const create = handleSubmit(async (terms) => {
    const expiresOn = lastDayOf(terms.lifetime, services.clock.now())
    setFailure(null)
    try {
      const client = connections.clientFor(serverId)
      const link = await client.createSharedLink(entry.path, {
        password: terms.password,
        expiresOn,
      })
      onClose()
      onCreated(link)
    } catch (error) {
      setFailure(error)
    }
  })

  function showLinks(): void {
    onClose()
    navigation.navigate('SharedLinks', { serverId })
  }

  const footer = hasKind(failure, 'answerLost') ? (
    <Button label="Check shared links" onPress={showLinks} />
  ) : (
    <Button label="Create link" isBusy={formState.isSubmitting} onPress={create} />
  )
  return (
    <BottomSheet
      title={`Share ${quoteName(entry.path)}`}
      hasUnsavedText={hasPassword}
      onDismiss={onClose}
      footer={footer}
    >
      <Banner
        tone="caution"
        glyph="warning"
        message={describeAudience({ isDir: entry.isDir, hasPassword })}
      />
      <TextField
        isSecret
        label="Password (optional)"
        hint={`Up to ${MAX_LINK_PASSWORD_LENGTH} characters. It cannot be shown again.`}
        autoComplete="off"
        returnKeyType="done"
        value={password.field.value}
        error={password.fieldState.error?.message}
        onChangeText={password.field.onChange}
      />
      <View style={styles.expiry}>
        <AppText variant="note" tone="inkSoft">
          Expires
        </AppText>
        <SegmentedControl
          label="Expires"
          choices={LIFETIMES}
          value={lifetime.field.value}
          onChange={lifetime.field.onChange}
        />
      </View>
      {!!failure && <ErrorText message={describeError(failure)} />}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  expiry: { gap: 6 },
})
