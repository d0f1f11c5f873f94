import * as v from 'valibot'

import { hasKind, isServerBusy } from '@/lib/api/nasError'
import { md5Hex } from '@/lib/md5'

import type { Dsm } from './dsm'

/** Runs a signed-in call, or rejects to stop it. */
export type CallGuard = <Result>(call: () => Promise<Result>) => Promise<Result>

const serialSchema = v.fallback(v.object({ serial: v.string() }), { serial: '' })

export async function readNasId(dsm: Dsm): Promise<string | null> {
  try {
    const { serial } = await dsm.read({
      api: 'SYNO.DSM.Info',
      method: 'getinfo',
      schema: serialSchema,
      refusalExpected: true,
    })
    return serial === '' ? null : md5Hex(serial)
  } catch (error) {
    if (isServerBusy(error)) throw error
    if (hasKind(error, 'noPermission', 'unavailable', 'refused')) return null
    throw error
  }
}

export function guardDsm(dsm: Dsm, guard: CallGuard): Dsm {
  return {
    ...dsm,
    read: (call) => guard(() => dsm.read(call)),
    write: (call) => guard(() => dsm.write(call)),
    invoke: (effect, call, send) => guard(() => dsm.invoke(effect, call, send)),
  }
}
