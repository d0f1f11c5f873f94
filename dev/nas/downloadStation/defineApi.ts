import { isString, mapValues, omit } from 'es-toolkit'

import { onEveryProfile } from '../endpoints'
import { DsmError } from '../http/replies'
import type { Answer, Api, Call } from '../types'
import type { Station } from './station'

type Methods = Record<string, (station: Station, call: Call) => Answer>

/** `SYNO.DownloadStation.*`: one CGI each, bare values, and 105 for a session that has ended. */
export function downloadStationApi(
  station: Station,
  name: string,
  maxVersion: number,
  methods: Methods,
): Api {
  return {
    name: `SYNO.DownloadStation.${name}`,
    endpoints: onEveryProfile(`DownloadStation/${name.toLowerCase()}.cgi`, 1, maxVersion),
    format: 'bare',
    package: 'DownloadStation',
    deadSessionCode: 105,
    badParameterCode: 101,
    methods: guarded(station, 'bare', methods),
  }
}

/** `SYNO.DownloadStation2.*`: JSON values, through `entry.cgi`. */
export function downloadStation2Api(station: Station, name: string, methods: Methods): Api {
  return {
    name: `SYNO.DownloadStation2.${name}`,
    get endpoints() {
      return onEveryProfile('entry.cgi', 1, station.switches.isOldRelease ? 1 : 2)
    },
    format: 'json',
    package: 'DownloadStation',
    badParameterCode: 120,
    methods: guarded(station, 'json', methods),
  }
}

function guarded(station: Station, format: Api['format'], methods: Methods): Api['methods'] {
  return mapValues(methods, (method) => (call: Call) => {
    flagWrongQuoting(call, format)
    if (station.switches.barsEveryAccount) throw new DsmError(105)
    if (format === 'json' && call.version < 2) throw new DsmError(103)
    return method(station, call)
  })
}

function flagWrongQuoting({ nas, request }: Call, format: Api['format']): void {
  const values = omit(request.params, ['api', 'version', 'method', '_sid', 'SynoToken'])
  for (const [name, value] of Object.entries(values)) {
    const isQuoted = /^["[]/.test(request.raw[name] ?? '')
    if (isString(value) && isQuoted !== (format === 'json')) {
      nas.flag(`${request.api} ${request.method}: ${name} is not in ${format} format`)
    }
  }
}
