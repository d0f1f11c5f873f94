import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_MS = 400

/** Covers a new sheet for a moment, so that a double tap cannot press Delete or Replace unseen. */
export default function DoubleTapGuard() {
  const [isGuarding, setGuarding] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])

  return isGuarding ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null
}
