import { forAdministrators } from './access'
import type { StatusData } from './statusData'
import { onEveryProfile } from '../endpoints'
import type { NasState } from '../state'
import type { Api } from '../types'

const UPTIME_SECONDS = 3_571_200
const RELEASES = { '6.2': 'DSM 6.2.4-25556', '7.2': 'DSM 7.2.2-72806' }

export function createHealthApis(statusData: StatusData): Api[] {
  return [
    {
      name: 'SYNO.DSM.Info',
      endpoints: onEveryProfile('entry.cgi', 2, 2),
      format: 'json',
      methods: { getinfo: ({ nas }) => describeSystem(nas, statusData) },
    },
    {
      name: 'SYNO.Core.System.Utilization',
      endpoints: onEveryProfile('entry.cgi', 1, 1),
      format: 'json',
      methods: { get: forAdministrators(() => describeLoad(statusData)) },
    },
    {
      name: 'SYNO.Storage.CGI.Storage',
      endpoints: onEveryProfile('entry.cgi', 1, 1),
      format: 'json',
      methods: { load_info: forAdministrators(({ nas }) => describeStorage(nas, statusData)) },
    },
  ]
}

function describeSystem(
  { profile, serial }: NasState,
  { model, celsius, isTooHot }: StatusData,
): object {
  return {
    model,
    ram: 4096,
    serial,
    uptime: UPTIME_SECONDS,
    version_string: RELEASES[profile],
    ...(celsius !== undefined && { temperature: celsius, temperature_warn: isTooHot }),
  }
}

function describeLoad({ cpuPercent, memoryPercent }: StatusData): object {
  const total = cpuPercent()
  const quarter = Math.floor(total / 4)
  return {
    cpu: { other_load: quarter, system_load: quarter, user_load: total - 2 * quarter },
    memory: { real_usage: memoryPercent },
  }
}

function describeStorage({ space }: NasState, statusData: StatusData): object {
  const { disks, volumeStatus, poolStatus, cacheStatus } = statusData
  // Sizes come as text.
  const size = { total: String(space.totalBytes), used: String(space.totalBytes - space.freeBytes) }
  return {
    disks: disks.map(({ name, status }) => ({ name, overview_status: status, status: 'normal' })),
    ...(cacheStatus && { ssdCaches: [{ id: 'alloc_cache_1_1', num_id: 0, status: cacheStatus }] }),
    storagePools: [{ id: 'reuse_1', num_id: 1, status: poolStatus }],
    volumes: [{ id: 'volume_1', size, status: volumeStatus, vol_path: '/volume1' }],
  }
}
