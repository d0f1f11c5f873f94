import { usePreventRemove } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, useEffectEvent, useState } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import GroupCard from '@/components/common/GroupCard'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import ConnectionFields from '@/components/servers/form/ConnectionFields'
import FormSwitch from '@/components/servers/form/FormSwitch'
import FormText from '@/components/servers/form/FormText'
import SaveBar from '@/components/servers/form/SaveBar'
import { useServerForm } from '@/components/servers/form/useServerForm'
import { useCore } from '@/context/useCore'
import { useShowFolder } from '@/context/useShowFolder'
import { ROOT } from '@/lib/files/paths'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'ServerForm'>

/** Keeps the hint or error under the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 64

export default function ServerFormScreen({ navigation, route }: Props) {
  const { services, toasts } = useCore()
  const { confirm } = useDialogs()
  const showFolder = useShowFolder()
  const [serverId] = useState(() => route.params.serverId ?? services.createId())
  const { form, hasStoredPassword, failure, outcome, submit, cancel } = useServerForm(serverId)
  const { isDirty, isSubmitting } = form.formState
  const connType = useWatch({ control: form.control, name: 'connType' })

  usePreventRemove(isDirty && outcome === null, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (shouldDiscard) navigation.dispatch(data.action)
  })

  const leave = useEffectEvent(() => {
    navigation.goBack()
    if (outcome === 'signedIn') showFolder({ serverId, path: ROOT })
    else toasts.showFailure('Saved, although the test failed')
  })
  // Leave only after the next render, when `usePreventRemove` no longer asks about discarding.
  useEffect(() => {
    if (outcome) leave()
  }, [outcome])

  return (
    <Screen>
      <TopBar
        title={route.params.serverId ? 'Edit server' : 'Add server'}
        onBack={navigation.goBack}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <FormProvider {...form}>
          <FormText
            name="name"
            next={connType === 'relay' ? 'relayId' : 'host'}
            label="Display name"
            autoCapitalize="words"
          />
          <ConnectionFields />
          <GroupCard title="DSM account">
            <FormText name="username" next="password" label="Username" autoComplete="username" />
            <FormText
              name="password"
              label="Password"
              isSecret
              autoComplete="current-password"
              placeholder={hasStoredPassword ? 'Unchanged' : undefined}
              hint="Kept only in this device’s keychain"
              onSubmitEditing={isSubmitting ? undefined : submit}
            />
          </GroupCard>
          <GroupCard>
            <FormSwitch name="saveAnyway" label="Save anyway" hint="Even if the test fails" />
          </GroupCard>
        </FormProvider>
      </KeyboardAwareScrollView>
      <SaveBar failure={failure} isTesting={isSubmitting} onSave={submit} onCancel={cancel} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, gap: 16, padding: GUTTER, paddingTop: 4 },
})
