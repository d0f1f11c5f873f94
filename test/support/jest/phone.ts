import { timeoutManager } from '@tanstack/react-query'
import { configure } from '@testing-library/react-native'
import { AppState, Dimensions } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

// React records a stack for every element that it creates, and Jest sets the depth to 100 frames.
Error.stackTraceLimit = 10

setUpTests()
configure({ asyncUtilTimeout: 20_000 })

// The query cache's clean-up timers run for minutes, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
})

beforeEach(() => {
  // Replies come from a real server at moments that no test can wrap in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  AppState.currentState = 'active'
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW })
})
