import { createServer } from 'node:http'

import { once } from 'es-toolkit'

import { addSampleFavouritesAndLinks } from './demo/sampleFavouritesAndLinks'
import { addSampleFiles } from './demo/sampleFiles'
import { createApiInfo } from './nas/apis/apiInfo'
import { createAuth, type Logins } from './nas/apis/auth'
import { createFavourites, type FavouriteControls } from './nas/apis/favourites'
import { createSearch, type SearchControls } from './nas/apis/search'
import { createSharedLinks, type SharedLinkControls } from './nas/apis/sharedLinks'
import { createControls, type Controls } from './nas/controls'
import { createDownloadStation } from './nas/downloadStation'
import { createFaults } from './nas/faults'
import { FILE_STATION_APIS } from './nas/fileStation'
import { createRequestHandler, type RequestHandler } from './nas/http/requestHandler'
import { createState, type NasState } from './nas/state'
import { createStatus } from './nas/status'
import type { NasOptions } from './nas/types'
import { listen, LOOPBACK } from './node/listen'

export { ACCOUNTS, ONE_TIME_CODES } from './nas/accounts'
export { virtualContent } from './nas/files/content'

export interface FakeNas extends NasState, Controls, RequestHandler {
  /** Its address on loopback, with no slash at the end. */
  url: string
  port: number
  logins: Logins
  downloadStation: ReturnType<typeof createDownloadStation>['controls']
  system: ReturnType<typeof createStatus>['controls']
  finding: { search: SearchControls; favourites: FavouriteControls; sharing: SharedLinkControls }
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
  const status = createStatus(nas, options)
  const search = createSearch(nas)
  const favourites = createFavourites(nas)
  const sharedLinks = createSharedLinks(nas)
  if (options.samples) addSampleFavouritesAndLinks(nas, favourites.controls, sharedLinks.controls)

  const features = [auth, downloadStation, status, search, favourites, sharedLinks]
  const otherApis = [...FILE_STATION_APIS, ...features.flatMap((feature) => feature.apis)]
  const apis = [createApiInfo(otherApis), ...otherApis]

  const faults = createFaults()
  const requestHandler = createRequestHandler(nas, apis, faults, options.logsRequests ?? true)
  // With no timeouts, an idle connection never closes under a client and an upload may be slow.
  const server = createServer({ keepAliveTimeout: 0, requestTimeout: 0 }, requestHandler.listener)
  const { port, close } = await listen(server, options)

  return {
    ...nas,
    ...requestHandler,
    ...createControls(nas, apis, faults),
    url: `http://${LOOPBACK}:${port}`,
    port,
    logins: auth.controls,
    downloadStation: downloadStation.controls,
    system: status.controls,
    finding: {
      search: search.controls,
      favourites: favourites.controls,
      sharing: sharedLinks.controls,
    },
    close: once(() => {
      features.forEach((feature) => feature.checkAtClose?.())
      return close()
    }),
  }
}
