import { useCore } from '@/context/useCore'
import { findEpisodes } from '@/lib/files/tidy/findEpisodes'
import { planTidy } from '@/lib/files/tidy/planTidy'
import type { FileEntry } from '@/types/files'
import type { TidyChoices, TidyPlan } from '@/types/tidy'

import { type PlanState, usePlan } from './usePlan'

// Tidy up asks no question about seeding, so it gives a slow Download Station time to answer.
const MAX_SEEDING_WAIT_MS = 10_000

/** The names are read once. Only their places are planned again when a choice changes. */
export function useTidyPlan(
  serverId: string,
  entries: FileEntry[],
  choices: TidyChoices,
): PlanState<TidyPlan> {
  const { seeding } = useCore().downloadStation
  const { plan: episodes, error } = usePlan(serverId, null, async (tools) => {
    await seeding.find(serverId, [], MAX_SEEDING_WAIT_MS)
    return findEpisodes(tools, entries, (paths) => seeding.known(serverId, paths))
  })
  const state = usePlan(
    serverId,
    choices,
    episodes && ((tools) => planTidy(tools, episodes, choices)),
  )
  return { ...state, error: error ?? state.error }
}
