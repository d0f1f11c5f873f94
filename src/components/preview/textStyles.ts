import { StyleSheet } from 'react-native'

import { GUTTER, MONOSPACE, TYPE_SCALE } from '@/theme/metrics'

/** The preview and the editor share these, so that a text looks the same in both. */
export const textStyles = StyleSheet.create({
  page: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { ...TYPE_SCALE.hint, fontFamily: MONOSPACE },
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
})
