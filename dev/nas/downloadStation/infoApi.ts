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

function getconfig({ defaultFolders }: Station, { account, version }: Call): object {
  return {
    bt_max_download: 0,
    bt_max_upload: 20,
    ...(version >= 2 && { default_destination: defaultFolders.get(account.username) ?? null }),
    emule_enabled: false,
    ftp_max_download: 0,
    http_max_download: 0,
    nzb_max_download: 0,
    unzip_service_enabled: false,
  }
}

function setserverconfig(station: Station, { nas, account, params, version }: Call): void {
  if (version < 2) return
  const destination = params.text('default_destination')
  checkDestination(nas, destination)
  station.defaultFolders.set(account.username, destination)
}
