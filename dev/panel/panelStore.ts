import { createStore } from 'zustand/vanilla'

interface PanelState {
  isAirplaneMode: boolean
  /** A message from the dev tooling, which the panel shows outside the app. */
  notice: string | null
}

export const panelStore = createStore<PanelState>()(() => ({ isAirplaneMode: false, notice: null }))

export function showNotice(notice: string | null): void {
  panelStore.setState({ notice })
}
