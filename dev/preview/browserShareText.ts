import { showNotice } from '../panel/panelStore'

export async function browserShareText(text: string): Promise<void> {
  showNotice(`On a phone this opens the share sheet with ${text}`)
}
