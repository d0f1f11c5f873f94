import { randomBytes } from 'node:crypto'
import { posix } from 'node:path'

import { format } from 'date-fns/format'

import { fileStationApi } from '../endpoints'
import { pageOf } from '../files/listing'
import { findReadable, resolvePaths } from '../files/paths'
import { DsmError } from '../http/replies'
import type { NasState } from '../state'
import type { Answer, Call, Feature } from '../types'

interface LinkRequest {
  path: string
  password?: string
  /** YYYY-MM-DD. */
  expiresOn?: string
}

interface Link extends LinkRequest {
  id: string
  url: string
}

export interface SharedLinkControls {
  /** By id. */
  links: Map<string, Link>
  add: (request: LinkRequest) => Link
}

const MAX_PASSWORD_LENGTH = 16
const QR_CODE = 'data:image/png;base64,'

export function createSharedLinks(nas: NasState): Feature<SharedLinkControls> {
  const links = new Map<string, Link>()

  function add(request: LinkRequest): Link {
    const id = randomBytes(5).toString('hex')
    const link = { ...request, id, url: `https://nas.example:5001/sharing/${id}` }
    links.set(id, link)
    return link
  }

  function create(call: Call): Answer {
    const password = call.params.text('password', '')
    const expiresOn = call.params.text('date_expired', '')
    if ([...password].length > MAX_PASSWORD_LENGTH) nas.flag("A link's password is too long")
    if (expiresOn && !/^\d{4}-\d\d-\d\d$/.test(expiresOn)) throw new DsmError(400)

    const created = resolvePaths(call, 'path').map((path) => {
      findReadable(nas, path)
      const { id, url } = add({
        path,
        password,
        expiresOn: nas.switches.dropsLinkExpiry ? '' : expiresOn,
      })
      return { error: 0, id, path, qrcode: QR_CODE, url }
    })
    return { links: created }
  }

  function list({ params }: Call): Answer {
    const { offset, total, page } = pageOf([...links.values()], params)
    return { links: page.map((link) => describeLink(nas, link)), offset, total }
  }

  function getInfo({ params }: Call): Answer {
    const link = links.get(params.text('id'))
    if (!link) throw new DsmError(2000)
    return describeLink(nas, link)
  }

  function remove({ params }: Call): void {
    const id = params.text('id')
    if (!links.delete(id)) throw new DsmError(401, [{ id }])
  }

  return {
    apis: [fileStationApi('Sharing', 3, { create, list, getinfo: getInfo, delete: remove })],
    controls: { links, add },
  }
}

function describeLink(nas: NasState, link: Link): object {
  const { id, url, path, password, expiresOn } = link
  const noDate = nas.profile === '7.2' ? '' : '0'
  return {
    date_available: noDate,
    date_expired: expiresOn ? `${expiresOn} 23:59:59` : noDate,
    has_password: !!password,
    id,
    isFolder: nas.files.isFolder(path),
    name: posix.basename(path),
    path,
    qrcode: QR_CODE,
    status: statusOf(nas, link),
    url,
  }
}

function statusOf({ files, clock }: NasState, { path, expiresOn }: Link): string {
  if (!files.exists(path)) return 'broken'
  return expiresOn && expiresOn < format(clock.now(), 'yyyy-MM-dd') ? 'expired' : 'valid'
}
