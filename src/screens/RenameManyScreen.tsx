import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import LoadingState from '@/components/common/LoadingState'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import { useSeedingQuestion } from '@/components/files/actions/useSeedingQuestion'
import ApplyBar from '@/components/files/ApplyBar'
import RenameRow from '@/components/files/renameMany/RenameRow'
import RuleFields from '@/components/files/renameMany/RuleFields'
import { useDiscardQuestion } from '@/components/files/useDiscardQuestion'
import { useRelocation } from '@/components/files/useRelocation'
import RequestFailed from '@/components/shell/RequestFailed'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { isChange, planRenames, type RenamePlan } from '@/lib/files/planRenames'
import { EMPTY_RULE, hasTypedText } from '@/lib/files/renameRules'
import { describeCount } from '@/lib/format'
import { usePlan } from '@/queries/usePlan'
import { READABLE_COLUMN } from '@/theme/metrics'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'RenameMany'>

export default function RenameManyScreen({ route, navigation }: Props) {
  const { serverId, entries } = route.params
  const { toasts } = useCore()
  const relocate = useRelocation(serverId)
  const confirmIfSeeding = useSeedingQuestion(serverId)
  const [rule, setRule] = useState(EMPTY_RULE)
  const { plan, isCurrent, error } = usePlan(serverId, rule, (tools) =>
    planRenames(tools, entries, rule),
  )

  async function askAndRename({ renames }: RenamePlan): Promise<void> {
    const placements = renames.filter(isChange)
    const sources = placements.map(({ source }) => source)
    if (!(await confirmIfSeeding('rename', sources))) return
    await relocate({ action: 'rename', placements })
    leave()
  }

  const apply = useMutation({
    mutationFn: askAndRename,
    onError: (failure) => toasts.showError(failure),
  })
  const leave = useDiscardQuestion(hasTypedText(rule) && !apply.isPending)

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
              summary={`${describeCount(plan.changeCount, 'name')} will change`}
              problem={
                plan.problemCount > 0
                  ? `${describeCount(plan.problemCount, 'name')} cannot be used`
                  : null
              }
              disabled={!isCurrent || plan.changeCount === 0 || plan.problemCount > 0}
              isBusy={apply.isPending}
              onApply={() => apply.mutate(plan)}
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
