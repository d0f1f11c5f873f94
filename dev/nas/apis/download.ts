import { lookup } from 'mime-types'
import parseRange from 'range-parser'

import { fileStationApi } from '../endpoints'
import type { Content } from '../files/content'
import { segmentsOf } from '../files/fileTree'
import { resolvePath, resolvePaths } from '../files/paths'
import { membersOf, writeZip } from '../files/zip'
import { htmlReply, RawReply } from '../http/replies'
import { STREAM_PREFIX } from '../http/request'
import type { NasState } from '../state'
import type { Call } from '../types'

const OCTET_STREAM = 'application/octet-stream'
const UNSATISFIABLE_RANGE = -1

export const downloadApi = fileStationApi('Download', 2, { download })

async function download(call: Call): Promise<RawReply> {
  const { nas, request } = call
  if (request.httpMethod === 'HEAD') nas.flag('A download was asked for with HEAD')

  const paths = requestedPaths(call)
  const errorPage = htmlReply(nas.profile === '7.2' ? 502 : 404)
  if (!paths.every((path) => isDownloadable(nas, path))) return errorPage

  const entry = nas.files.find(paths[0])
  if (paths.length === 1 && entry?.kind === 'file') {
    return fileReply(call, entry.content, typeHeaders(call, entry.name))
  }
  const zip = await writeZip(membersOf(nas.files, paths))
  return zip ? new RawReply(200, typeHeaders(call, `${entry?.name}.zip`), zip) : errorPage
}

function requestedPaths(call: Call): string[] {
  if (!call.request.pathname.startsWith(STREAM_PREFIX)) return resolvePaths(call, 'path')
  return [resolvePath(call.nas, Buffer.from(call.params.text('dlink'), 'hex').toString())]
}

function isDownloadable({ files }: NasState, path: string): boolean {
  return segmentsOf(path).length > 1 && files.exists(path) && files.isReadable(path)
}

function typeHeaders({ params }: Call, name: string): Record<string, string> {
  if (params.oneOf('mode', ['open', 'download']) === 'open') {
    return { 'Content-Type': lookup(name) || OCTET_STREAM }
  }
  const disposition = `attachment; filename*=UTF-8''${encodeURIComponent(name)}`
  return { 'Content-Type': OCTET_STREAM, 'Content-Disposition': disposition }
}

function fileReply(call: Call, content: Content, headers: Record<string, string>): RawReply {
  const { nas, request } = call
  const obeysRange = request.httpMethod === 'GET' && !nas.switches.ignoresRange
  const ranges = parseRange(content.size, (obeysRange && request.headers.range) || '')
  if (ranges === UNSATISFIABLE_RANGE) return htmlReply(416)
  if (typeof ranges === 'number') {
    return new RawReply(200, { ...headers, 'Content-Length': String(content.size) }, content)
  }

  const [{ start, end }] = ranges
  const size = end - start + 1
  const rangeHeaders = {
    'Accept-Ranges': 'bytes',
    'Content-Length': String(size),
    'Content-Range': `bytes ${start}-${end}/${content.size}`,
  }
  const slice: Content = { size, read: (from, to) => content.read(start + from, start + to) }
  return new RawReply(206, { ...headers, ...rangeHeaders }, slice)
}
