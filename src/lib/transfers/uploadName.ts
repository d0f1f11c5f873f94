import { numberedName } from '@/lib/files/freeName'
import { isValidName } from '@/lib/files/names'

// DSM refuses a colon. The others cannot stand in a name, or in the quoted header that carries it.
const UNSENDABLE = /[:"\\/\p{Cc}\p{Cs}]/gu

/** The picked file's own name, as far as it can be sent. iOS gives its accents decomposed (NFD). */
export function uploadName(pickedName: string): string {
  const name = numberedName(pickedName.normalize('NFC').replace(UNSENDABLE, '_'), 1)
  return isValidName(name) ? name : 'Untitled'
}

export function isSendableName(name: string): boolean {
  return name.search(UNSENDABLE) === -1
}
