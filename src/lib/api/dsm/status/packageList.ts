import * as v from 'valibot'

import type { ApiList } from '@/lib/api/dsm/core/catalog'
import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { type Rows, rowsOf } from '@/lib/api/dsm/core/rows'
import { readFileStationInfo } from '@/lib/api/dsm/fileStation/info'
import { NasError } from '@/lib/api/nasError'

import { resultOrRefusal } from './resultOrError'

const packageSchema = v.object({
  id: v.string(),
  additional: v.nullish(v.object({ status: v.nullish(v.string()) })),
})

type ListedPackage = v.InferOutput<typeof packageSchema>

/** What a NAS tells about all its packages at once. */
export interface PackageList {
  apis: ApiList
  /** An ordinary account gets a shortened list from DSM 7, and a refusal from DSM 6. */
  packages: Rows<ListedPackage> | NasError
  isAdmin: boolean
}

export async function readPackageList(dsm: Dsm): Promise<PackageList> {
  const [apis, packages, info] = await Promise.all([
    dsm.catalog.discover(),
    resultOrRefusal(listPackages(dsm)),
    resultOrRefusal(readFileStationInfo(dsm)),
  ])
  return { apis, packages, isAdmin: !(info instanceof NasError) && info.is_manager }
}

async function listPackages(dsm: Dsm): Promise<Rows<ListedPackage>> {
  const { packages } = await dsm.read({
    api: 'SYNO.Core.Package',
    method: 'list',
    // One name that this release does not know would fail the whole call.
    params: { additional: ['status'] },
    schema: v.object({ packages: rowsOf(packageSchema) }),
    refusalExpected: true,
  })
  return packages
}
