import { useStore } from 'zustand'

import type { AppPrefs } from '@/types/prefs'

import { useCore } from './useCore'

export function usePrefs<Value>(select: (prefs: AppPrefs) => Value): Value {
  return useStore(useCore().prefs.store, select)
}
