import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import LoadingState from '@/components/common/LoadingState'
import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import ApplyBar from '@/components/files/ApplyBar'
import TidyList from '@/components/files/tidy/TidyList'
import TidyOptions from '@/components/files/tidy/TidyOptions'
import { useDiscardQuestion } from '@/components/files/useDiscardQuestion'
import { useRelocation } from '@/components/files/useRelocation'
import RequestFailed from '@/components/shell/RequestFailed'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { parentOf } from '@/lib/files/paths'
import { describeFiles, describeSeries } from '@/lib/files/tidy/describeTidy'
import { placementsOf, withoutEpisodes } from '@/lib/files/tidy/planTidy'
import { toggled } from '@/lib/toggled'
import { useTidyPlan } from '@/queries/useTidyPlan'
import type { RootRoutes } from '@/types/navigation'
import type { TidyChoices } from '@/types/tidy'

type Props = NativeStackScreenProps<RootRoutes, 'TidyUp'>

const WHAT_IT_SORTS =
  'Tidy up sorts videos whose names hold a series, a season and an episode, as in S01E02 or 1x02.'

export default function TidyUpScreen({ route, navigation }: Props) {
  const { serverId, entries } = route.params
  const { toasts } = useCore()
  const relocate = useRelocation(serverId)
  const [choices, setChoices] = useState<TidyChoices>({
    folder: parentOf(entries[0].path),
    keepsFileNames: false,
    seriesNames: [],
  })
  const [unticked, setUnticked] = useState(new Set<string>())
  const { plan, isCurrent, error } = useTidyPlan(serverId, entries, choices)
  const ticked = withoutEpisodes(plan?.series ?? [], unticked)

  function renameSeries(id: string, name: string): void {
    setChoices({ ...choices, seriesNames: [...choices.seriesNames, { id, name }] })
  }

  const apply = useMutation({
    mutationFn: () =>
      relocate({ action: 'tidy', placements: placementsOf(ticked), destination: choices.folder }),
    onError: (failure) => toasts.showError(failure),
  })
  const leave = useDiscardQuestion(choices.seriesNames.length > 0 && !apply.isPending)

  return (
    <Screen>
      <TopBar title="Tidy up" onBack={navigation.goBack} />
      <ServerContent serverId={serverId}>
        {error && (
          <>
            <TidyOptions serverId={serverId} choices={choices} onChange={setChoices} />
            <RequestFailed serverId={serverId} title="Could not make a plan" error={error} />
          </>
        )}
        {!error && !plan && <LoadingState />}
        {!error && plan && (
          <>
            <TidyList
              plan={plan}
              unticked={unticked}
              header={
                <TidyOptions
                  serverId={serverId}
                  title={ticked.length > 0 ? describeSeries(ticked) : 'Nothing to tidy'}
                  hint={plan.series.length === 0 ? WHAT_IT_SORTS : undefined}
                  choices={choices}
                  onChange={setChoices}
                />
              }
              onToggle={(path) => setUnticked((paths) => toggled(paths, path))}
              onRenameSeries={renameSeries}
            />
            <ApplyBar
              summary={isCurrent ? describeFiles(ticked) : 'Checking the folders…'}
              disabled={!isCurrent || ticked.length === 0}
              isBusy={apply.isPending}
              onApply={() => apply.mutate(undefined, { onSuccess: leave })}
            />
          </>
        )}
      </ServerContent>
    </Screen>
  )
}
