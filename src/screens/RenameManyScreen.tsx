import { usePreventRemove } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import LoadingState from '@/components/common/LoadingState'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useDialogs } from '@/components/common/useDialogs'
import { useSeedingQuestion } from '@/components/files/actions/useSeedingQuestion'
import ApplyBar from '@/components/files/ApplyBar'
import RenameRow from '@/components/files/renameMany/RenameRow'
import RuleFields from '@/components/files/renameMany/RuleFields'
import RequestFailed from '@/components/shell/RequestFailed'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { isChange, planRenames, type RenamePlan } from '@/lib/files/planRenames'
import { EMPTY_RULE, hasTypedText } from '@/lib/files/renameRules'
import { describeCount, describeNumber } from '@/lib/format'
import { usePlan } from '@/queries/usePlan'
import { READABLE_COLUMN } from '@/theme/metrics'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'RenameMany'>

export default function RenameManyScreen({ route, navigation }: Props) {
  const { serverId, entries } = route.params
  const { files, toasts } = useCore()
  const { confirm } = useDialogs()
  const confirmIfSeeding = useSeedingQuestion(serverId)
  const [rule, setRule] = useState(EMPTY_RULE)
  const [stage, setStage] = useState<'editing' | 'checking' | 'applied'>('editing')
  const { plan, isCurrent, error } = usePlan(serverId, rule, (tools) =>
    planRenames(tools, entries, rule),
  )

  usePreventRemove(hasTypedText(rule) && stage !== 'applied', async ({ data }) => {
    const shouldDiscard = await confirm({
      title: 'Discard what you typed?',
      message: 'Nothing has been renamed.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (shouldDiscard) navigation.dispatch(data.action)
  })

  // Leave only after the next render, when `usePreventRemove` no longer asks about discarding.
  useEffect(() => {
    if (stage === 'applied') navigation.goBack()
  }, [stage, navigation])

  async function apply({ renames }: RenamePlan): Promise<void> {
    const placements = renames.filter(isChange)
    setStage('checking')
    const goesOn = await confirmIfSeeding(
      'rename',
      placements.map(({ source }) => source),
    )
    if (goesOn) files.relocate(serverId, { action: 'rename', placements }).catch(toasts.showError)
    setStage(goesOn ? 'applied' : 'editing')
  }

  return (
    <Screen>
      <TopBar
        title={`Rename ${describeCount(entries.length, 'item')}`}
        onBack={navigation.goBack}
      />
      <ServerContent serverId={serverId}>
        {error && (
          <RequestFailed serverId={serverId} title="Could not check the names" error={error} />
        )}
        {!error && !plan && <LoadingState />}
        {!error && plan && (
          <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
            <View style={styles.list}>
              <FlashList
                data={plan.renames}
                keyExtractor={({ source }) => source}
                renderItem={({ item }) => <RenameRow rename={item} />}
                ListHeaderComponent={
                  <RuleFields
                    rule={rule}
                    subtitleCount={plan.subtitleCount}
                    onChange={(change) => setRule((current) => ({ ...current, ...change }))}
                  />
                }
                // Following a row that changes its place would scroll the fields out of sight.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
              />
            </View>
            <ApplyBar
              summary={`${describeNumber(plan.changeCount)} of ${describeCount(plan.renames.length, 'name')} will change`}
              problem={
                plan.problemCount > 0
                  ? `${describeCount(plan.problemCount, 'name')} cannot be used`
                  : null
              }
              disabled={
                !isCurrent || stage !== 'editing' || plan.changeCount === 0 || plan.problemCount > 0
              }
              onApply={() => apply(plan)}
            />
          </KeyboardAvoidingView>
        )}
      </ServerContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { ...READABLE_COLUMN, flex: 1 },
})
