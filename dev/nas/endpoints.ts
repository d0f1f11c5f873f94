import type { Api } from './types'

/** The same CGI and versions on every profile. */
export function onEveryProfile(
  path: string,
  minVersion: number,
  maxVersion: number,
): Api['endpoints'] {
  const endpoint = { path, minVersion, maxVersion }
  return { '6.2': endpoint, '7.2': endpoint }
}

export function fileStationApi(name: string, maxVersion: number, methods: Api['methods']): Api {
  return {
    name: `SYNO.FileStation.${name}`,
    endpoints: onEveryProfile('entry.cgi', 1, maxVersion),
    format: 'json',
    methods,
  }
}
