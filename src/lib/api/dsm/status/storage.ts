import { sortBy, sumBy, uniqBy } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { listPage } from '@/lib/api/dsm/fileStation/listing'
import { nameVolume } from '@/lib/api/dsm/fileStation/shareEntry'
import { hasKind } from '@/lib/api/nasError'
import { ROOT } from '@/lib/files/paths'
import { severityOfStatus } from '@/lib/status/judgeStorage'
import type { StorageHealth, Volume } from '@/types/status'

const bytesSchema = v.fallback(v.pipe(v.unknown(), v.transform(Number), v.finite()), 0)

const volumeSchema = v.object({
  id: v.string(),
  status: v.string(),
  size: v.fallback(v.object({ total: bytesSchema, used: bytesSchema }), { total: 0, used: 0 }),
})

const diskSchema = v.object({
  name: v.string(),
  status: v.string(),
  overview_status: v.nullish(v.string()),
})

const poolSchema = v.object({ num_id: v.fallback(v.number(), 0), status: v.string() })

const storageSchema = v.object({
  volumes: v.nullish(rowsOf(volumeSchema), []),
  disks: v.nullish(rowsOf(diskSchema), []),
  storagePools: v.nullish(rowsOf(poolSchema), []),
  ssdCaches: v.nullish(rowsOf(poolSchema), []),
})

export async function readStorageHealth(dsm: Dsm): Promise<StorageHealth> {
  try {
    return await readStorageManager(dsm)
  } catch (error) {
    if (!hasKind(error, 'noPermission', 'unavailable')) throw error
    return {
      volumes: await readVolumesOfShares(dsm),
      disks: null,
      poolsAndCaches: [],
      unreadableCount: 0,
    }
  }
}

async function readStorageManager(dsm: Dsm): Promise<StorageHealth> {
  const { volumes, disks, storagePools, ssdCaches } = await dsm.read({
    api: 'SYNO.Storage.CGI.Storage',
    method: 'load_info',
    schema: storageSchema,
    refusalExpected: true,
  })
  return {
    volumes: volumes.rows.map(({ id, status, size }) => ({
      name: nameVolume(id),
      usedBytes: size.used,
      totalBytes: size.total,
      status,
    })),
    disks: disks.rows.map(({ name, status, overview_status: overview }) => ({
      name,
      // A drive's own status mostly tells what it is used for, and its overview how healthy it is.
      status: severityOfStatus(status) === 'error' ? status : (overview ?? status),
    })),
    poolsAndCaches: [
      ...storagePools.rows.map(({ num_id: number, status }, index) => ({
        name: `Storage pool ${number || index + 1}`,
        status,
      })),
      ...ssdCaches.rows.map(({ status }, index) => ({ name: `SSD cache ${index + 1}`, status })),
    ],
    unreadableCount: sumBy(
      [volumes, disks, storagePools, ssdCaches],
      (list) => list.unreadableCount,
    ),
  }
}

async function readVolumesOfShares(dsm: Dsm): Promise<Volume[]> {
  const { entries } = await listPage(dsm, ROOT)
  const volumes = entries
    .flatMap(({ volume }) => volume ?? [])
    .map(({ name, freeBytes, totalBytes }) => ({
      name,
      usedBytes: totalBytes - freeBytes,
      totalBytes,
      status: null,
    }))
  const distinct = uniqBy(volumes, ({ name }) => name)
  return sortBy(distinct, ['name'])
}
