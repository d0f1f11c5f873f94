import { usePreventRemove } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, useEffectEvent, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import GroupCard from '@/components/common/GroupCard'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import DetailFields from '@/components/servers/form/DetailFields'
import FormSwitch from '@/components/servers/form/FormSwitch'
import SaveBar from '@/components/servers/form/SaveBar'
import SignInFields from '@/components/servers/form/SignInFields'
import { useServerForm } from '@/components/servers/form/useServerForm'
import { useCore } from '@/context/useCore'
import { useShowFolder } from '@/context/useShowFolder'
import { describeError } from '@/lib/errors'
import type { SetupOutcome } from '@/stores/servers/testAndSave'
import { GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'ServerForm'>

/** Keeps the hint or error under the focused field clear of the bar that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 136

export default function ServerFormScreen({ navigation, route }: Props) {
  const { services, places, toasts } = useCore()
  const { confirm } = useDialogs()
  const showFolder = useShowFolder()
  const [serverId] = useState(() => route.params.serverId ?? services.createId())
  const { form, hasStoredPassword, failure, outcome, submit, reviewCertificate, cancel } =
    useServerForm(serverId)
  const { isDirty, isSubmitting } = form.formState

  usePreventRemove(isDirty && outcome === null, async ({ data }) => {
    // A test that passed while the question is open would save what the user then discards.
    cancel()
    const shouldDiscard = await confirm({
      title: 'Discard what you typed?',
      message: 'It has not been saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (shouldDiscard) navigation.dispatch(data.action)
  })

  const leave = useEffectEvent((saved: SetupOutcome) => {
    navigation.goBack()
    if (saved.failure)
      toasts.showFailure(`Saved, although the test failed. ${describeError(saved.failure)}`)
    else showFolder(places.lastFolderOn(saved.serverId))
  })
  // Leave only after the next render, when `usePreventRemove` no longer asks about discarding.
  useEffect(() => {
    if (outcome) leave(outcome)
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
          <SignInFields
            hasStoredPassword={hasStoredPassword}
            onSubmit={isSubmitting ? undefined : submit}
          />
          <DetailFields />
          <GroupCard>
            <FormSwitch name="saveAnyway" label="Save anyway" hint="Even if the test fails" />
          </GroupCard>
        </FormProvider>
      </KeyboardAwareScrollView>
      <SaveBar
        failure={failure}
        isTesting={isSubmitting}
        onSave={submit}
        onReviewCertificate={reviewCertificate}
        onCancel={cancel}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, gap: 16, padding: GUTTER, paddingTop: 4 },
})
