import { createStore } from 'zustand/vanilla'

interface PanelState {
  isAirplaneMode: boolean
  /** Something that the dev entry has to tell, and that is no business of the app's. */
  notice: string | null
}

export const panelStore = createStore<PanelState>()(() => ({ isAirplaneMode: false, notice: null }))

export function showNotice(notice: string | null): void {
  panelStore.setState({ notice })
}
