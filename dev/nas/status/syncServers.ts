import { range } from 'es-toolkit'

import { forAdministrators, offLimits } from './access'
import type { StatusData } from './statusData'
import { onEveryProfile } from '../endpoints'
import { DsmError } from '../http/replies'
import type { Api } from '../types'

const VERSION_1 = { path: 'entry.cgi', minVersion: 1, maxVersion: 1 }

export function createDriveApis(statusData: StatusData): Api[] {
  const drive = { format: 'json', package: 'SynologyDrive' } as const
  return [
    {
      ...drive,
      name: 'SYNO.SynologyDrive',
      endpoints: onEveryProfile('entry.cgi', 1, 1),
      methods: {
        get_status: forAdministrators(() => describeStatus(statusData.drive)),
        ...offLimits('resume_freeze', 'delete_database'),
      },
    },
    {
      ...drive,
      name: 'SYNO.SynologyDrive.Connection',
      endpoints: { '6.2': VERSION_1, '7.2': { ...VERSION_1, maxVersion: 2 } },
      methods: {
        list: forAdministrators(() => listConnections(statusData.drive)),
        summary: forAdministrators(({ version }) => {
          if (version < 2) throw new DsmError(103)
          const total = statusData.drive.connections
          return { summary: { desktop: total, mobile: 0, sharesync: 0, total } }
        }),
        ...offLimits('delete'),
      },
    },
    {
      ...drive,
      name: 'SYNO.SynologyDrive.Info',
      endpoints: onEveryProfile('entry.cgi', 1, 2),
      methods: {
        get({ account: { isAdmin = false, username } }) {
          if (!isAdmin && !statusData.usersMayUseDrive) throw new DsmError(105)
          return { is_manager: isAdmin, username }
        },
      },
    },
  ]
}

/** DSM 7 has no Cloud Station. Its replies are taken to be Drive's, as none is on record. */
export function createCloudStationApis(statusData: StatusData): Api[] {
  const endpoints = { '6.2': VERSION_1 }
  const cloudStation = { endpoints, format: 'json', package: 'CloudStation' } as const
  return [
    {
      ...cloudStation,
      name: 'SYNO.CloudStation.Server',
      methods: { get_status: forAdministrators(() => describeStatus(statusData.cloudStation)) },
    },
    {
      ...cloudStation,
      name: 'SYNO.CloudStation.Server.Connection',
      methods: { list: forAdministrators(() => listConnections(statusData.cloudStation)) },
    },
  ]
}

function describeStatus({ isFrozen = false, hasNoFolder = false }: StatusData['drive']): object {
  return {
    csrv_alias_err: '',
    csrv_enable: true,
    csrv_status: 'connected success',
    cstn_freeze: isFrozen,
    enable_status: 'Enabled',
    no_folder_available: hasNoFolder,
  }
}

function listConnections({ connections }: StatusData['drive']): object {
  const items = range(1, connections + 1).map((number) => ({
    client_ip: `192.0.2.${number}`,
    client_name: `Laptop ${number}`,
    client_status: 'Online',
  }))
  return { items, total: connections }
}
