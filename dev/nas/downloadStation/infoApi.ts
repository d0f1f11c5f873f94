import { mapValues } from 'es-toolkit'

import type { Api, Call } from '../types'
import { downloadStationApi } from './defineApi'
import { checkDestination, type Station } from './station'

export function createInfoApi(station: Station): Api {
  return downloadStationApi(station, 'Info', 2, { getinfo, getconfig, setserverconfig })
}

function getinfo(_station: Station, { nas, account }: Call): object {
  const [release, version] = nas.profile === '6.2' ? ['3.8', 3543] : ['4.1', 5012]
  return { is_manager: account.isAdmin === true, version, version_string: `${release}-${version}` }
}

function getconfig({ defaultFolders, speedLimits }: Station, { account, version }: Call): object {
  const limits = account.isAdmin ? speedLimits : mapValues(speedLimits, () => 0)
  return {
    ...limits,
    ...(version >= 2 && { default_destination: defaultFolders.get(account.username) ?? null }),
    emule_enabled: false,
    http_max_download: limits.ftp_max_download,
    nzb_max_download: 0,
    unzip_service_enabled: false,
  }
}

function setserverconfig(station: Station, call: Call): void {
  const { nas, account, params, version } = call
  // An ordinary account's limits are accepted and ignored.
  if (account.isAdmin) setSpeedLimits(station, call)
  if (version < 2 || !params.has('default_destination')) return
  const destination = params.text('default_destination')
  checkDestination(nas, destination)
  station.defaultFolders.set(account.username, destination)
}

/** HTTP and FTP share one limit. If both are sent, FTP's counts. */
function setSpeedLimits({ speedLimits: limits }: Station, { params }: Call): void {
  limits.bt_max_download = params.number('bt_max_download', limits.bt_max_download)
  limits.bt_max_upload = params.number('bt_max_upload', limits.bt_max_upload)
  const http = params.number('http_max_download', limits.ftp_max_download)
  limits.ftp_max_download = params.number('ftp_max_download', http)
}
