import { Share } from 'react-native'

/** expo-sharing takes only files, so text goes through React Native's own share sheet. */
export async function phoneShareText(text: string): Promise<void> {
  await Share.share({ message: text })
}
