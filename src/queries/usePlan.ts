import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import { useCore } from '@/context/useCore'
import type { PlanningTools } from '@/lib/files/planningTools'
import { createPacer } from '@/lib/inSteps'

export interface PlanState<Plan> {
  /** The last one stays while the next is made. */
  plan: Plan | undefined
  /** The plan is that of the present choices, so it may be applied. */
  isCurrent: boolean
  error: Error | null
}

const KEEP_LISTINGS_MS = 2 * 60_000

/** Plans again whenever the choices change, without reading the folders again at each keystroke. */
export function usePlan<Plan>(
  serverId: string,
  choices: object | null,
  makePlan: ((tools: PlanningTools) => Promise<Plan>) | undefined,
): PlanState<Plan> {
  const { connections, services } = useCore()
  const queryClient = useQueryClient()
  // Each opening of a screen reads the folders afresh.
  const [planId] = useState(services.createId)

  const list = (folder: string) =>
    queryClient.fetchQuery({
      queryKey: [serverId, 'planListing', planId, folder],
      queryFn: ({ signal }) => connections.clientFor(serverId).list(folder, { signal }),
      staleTime: Infinity,
      gcTime: KEEP_LISTINGS_MS,
    })

  const { data, error, isSuccess, isPlaceholderData } = useQuery({
    queryKey: [serverId, 'plan', planId, choices],
    queryFn: makePlan
      ? ({ signal }) =>
          makePlan({ list, mapInSteps: createPacer(services.clock, signal).mapInSteps })
      : skipToken,
    placeholderData: keepPreviousData,
    // Comparing two plans of thousands of names would hold up the screen.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  })
  return { plan: data, isCurrent: isSuccess && !isPlaceholderData, error }
}
