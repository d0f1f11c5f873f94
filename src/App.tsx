import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import LockGate from '@/components/lock/LockGate'
import LaunchGate from '@/components/shell/LaunchGate'
import { CoreContext } from '@/context/useCore'
import AppNavigation from '@/navigation/AppNavigation'
import QueryProvider from '@/queries/QueryProvider'
import { createCore } from '@/stores/createCore'
import PaletteProvider from '@/theme/PaletteProvider'
import type { Services } from '@/types/services'

interface Props {
  services: Services
}

export default function App({ services }: Props) {
  // A stopped core cannot start again, so Fast Refresh has to make a new one: @refresh reset
  const [core] = useState(() => createCore(services))

  useEffect(() => {
    void core.lifecycle.start()
    return core.lifecycle.stop
  }, [core])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Preloading would flash the keyboard at launch on iOS. */}
        <KeyboardProvider preload={false}>
          <CoreContext value={core}>
            <QueryProvider>
              <PaletteProvider>
                <LaunchGate>
                  <LockGate>
                    <AppNavigation />
                  </LockGate>
                </LaunchGate>
              </PaletteProvider>
            </QueryProvider>
          </CoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
