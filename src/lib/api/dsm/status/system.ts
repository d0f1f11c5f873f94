import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasKind } from '@/lib/api/nasError'
import type { SystemInfo, SystemLoad } from '@/types/status'

const infoSchema = v.object({
  model: v.fallback(v.nullable(v.string()), null),
  version_string: v.fallback(v.nullable(v.string()), null),
  uptime: v.fallback(v.nullable(v.number()), null),
  // A virtual NAS has no thermometer.
  temperature: v.fallback(v.nullable(v.number()), null),
  temperature_warn: v.nullish(v.boolean(), false),
})

const utilizationSchema = v.object({
  cpu: v.object({ user_load: v.number(), system_load: v.number(), other_load: v.number() }),
  memory: v.object({ real_usage: v.number() }),
})

export async function readSystemInfo(dsm: Dsm): Promise<SystemInfo> {
  const info = await dsm.read({ api: 'SYNO.DSM.Info', method: 'getinfo', schema: infoSchema })
  return {
    model: info.model,
    dsmVersion: info.version_string,
    uptimeMs: info.uptime === null ? null : info.uptime * 1000,
    celsius: info.temperature,
    isTooHot: info.temperature_warn,
  }
}

export async function readSystemLoad(dsm: Dsm): Promise<SystemLoad | null> {
  try {
    const { cpu, memory } = await dsm.read({
      api: 'SYNO.Core.System.Utilization',
      method: 'get',
      schema: utilizationSchema,
      refusalExpected: true,
    })
    const cpuPercent = cpu.user_load + cpu.system_load + cpu.other_load
    return { cpu: Math.min(cpuPercent, 100) / 100, memory: memory.real_usage / 100 }
  } catch (error) {
    if (hasKind(error, 'noPermission')) return null
    throw error
  }
}
