import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { TOUCH_TARGET } from '@/theme/metrics'

import { ignoreDoubleTap } from './ignoreDoubleTap'

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
  /** Counts every tap of a quick series. Otherwise the second tap of a double tap is ignored. */
  isRepeatable?: boolean
}

/** Everything that can be tapped: it has a role, fits a thumb and shows that it is pressed. */
export default function Touchable(props: Props) {
  const { role = 'button', style, disabled, onPress, isRepeatable, ...pressableProps } = props
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={onPress && ignoreDoubleTap(onPress, isRepeatable)}
      // Android enables a view again only for a plain false.
      disabled={!!disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
