import { useState } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import App from '@/App'

import { createDevServices } from './devServices'
import { addDemoServers } from './panel/addDemoServers'
import DevPanel from './panel/DevPanel'
import { shareFile } from './panel/panelShares'
import { showNotice } from './panel/panelStore'

const services = createDevServices()

export default function DevApp() {
  const [isAppRunning, setIsAppRunning] = useState(true)

  // The app reads its stored data only at launch, so it is stopped while that data changes.
  async function restartWithDemoServers() {
    setIsAppRunning(false)
    await addDemoServers(services).catch((error: Error) => showNotice(error.message))
    setIsAppRunning(true)
  }

  return (
    <SafeAreaProvider>
      <DevPanel onAddDemoServers={restartWithDemoServers} onShareFile={() => shareFile(services)} />
      {isAppRunning && <App services={services} />}
    </SafeAreaProvider>
  )
}
