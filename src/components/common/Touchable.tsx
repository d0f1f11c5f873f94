import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { TOUCH_TARGET } from '@/theme/metrics'

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** Everything that can be tapped: it has a role, fits a thumb and shows that it is pressed. */
export default function Touchable({ role = 'button', style, disabled, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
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
