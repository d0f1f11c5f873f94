import { createServer } from 'node:http'

import { once } from 'es-toolkit'

import { addSampleFiles } from './demo/sampleFiles'
import { createApiInfo } from './nas/apis/apiInfo'
import { createAuth, type Logins } from './nas/apis/auth'
import { createControls, type Controls } from './nas/controls'
import { createDownloadStation } from './nas/downloadStation'
import { createFaults } from './nas/faults'
import { FILE_STATION_APIS } from './nas/fileStation'
import { createFinding } from './nas/finding'
import { createGate, type Gate } from './nas/http/gate'
import { createState, type NasState } from './nas/state'
import { createSystem } from './nas/system'
import type { NasOptions } from './nas/types'
import { listen, LOOPBACK } from './node/listen'

export { ACCOUNTS, ONE_TIME_CODES } from './nas/accounts'
export { virtualContent } from './nas/files/content'

export interface FakeNas extends NasState, Controls, Gate {
  /** Its address on loopback, with no slash at the end. */
  url: string
  port: number
  logins: Logins
  downloadStation: ReturnType<typeof createDownloadStation>['controls']
  system: ReturnType<typeof createSystem>['controls']
  finding: ReturnType<typeof createFinding>['controls']
  close: () => Promise<void>
}

/**
 * Starts a stand-in for DSM that speaks its Web API over HTTP and keeps everything in memory.
 * It copies DSM's quirks, and where DSM's answer is unknown or too forgiving it adds a line to
 * `violations`.
 */
export async function startFakeNas(options: NasOptions = {}): Promise<FakeNas> {
  const nas = createState(options)
  if (options.samples) await addSampleFiles(nas, options.samples)

  const auth = createAuth()
  const downloadStation = createDownloadStation(nas, options)
  const system = createSystem(nas, options)
  const finding = createFinding(nas, options)
  const features = [auth, downloadStation, system, finding]
  const otherApis = [...FILE_STATION_APIS, ...features.flatMap((feature) => feature.apis)]
  const apis = [createApiInfo(otherApis), ...otherApis]

  const faults = createFaults()
  const gate = createGate(nas, apis, faults, options.logsRequests ?? true)
  // With no timeouts, an idle connection never closes under a client and an upload may be slow.
  const server = createServer({ keepAliveTimeout: 0, requestTimeout: 0 }, gate.listener)
  const { port, close } = await listen(server, options)

  return {
    ...nas,
    ...gate,
    ...createControls(nas, apis, faults),
    url: `http://${LOOPBACK}:${port}`,
    port,
    logins: auth.controls,
    downloadStation: downloadStation.controls,
    system: system.controls,
    finding: finding.controls,
    close: once(() => {
      features.forEach((feature) => feature.checkAtClose?.())
      return close()
    }),
  }
}
