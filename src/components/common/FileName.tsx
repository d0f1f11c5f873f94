import type { ComponentProps } from 'react'
import { Platform } from 'react-native'

import AppText from './AppText'

interface Props extends ComponentProps<typeof AppText> {
  maxLines?: number
}

/** A name that is too long loses its middle. Android can do that only to a single line. */
export default function FileName({ maxLines = 1, ...textProps }: Props) {
  const numberOfLines = Platform.OS === 'android' ? 1 : maxLines
  return <AppText {...textProps} numberOfLines={numberOfLines} ellipsizeMode="middle" />
}
