import { useMemo } from 'react'

import type { Locale } from '@/types/device'

import { useCore } from './useCore'

/** The phone's settings as they were when the component appeared. */
export function useLocale(): Locale {
  const { services } = useCore()
  return useMemo(() => services.locale(), [services])
}
