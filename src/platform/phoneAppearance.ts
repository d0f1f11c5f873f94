import { Appearance } from 'react-native'

import type { AppearanceChoice } from '@/types/prefs'

export function setPhoneAppearance(choice: AppearanceChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
}
