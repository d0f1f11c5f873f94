import { lookup } from 'mime-types'

import { fileStationApi } from '../endpoints'
import { segmentsOf } from '../files/fileTree'
import { resolvePath } from '../files/paths'
import { htmlReply, RawReply } from '../http/replies'
import type { Api, Call } from '../types'

const SIZES = ['small', 'medium', 'large', 'original']
const SHARES_WITH_VIDEO_THUMBNAILS = ['photo', 'home']

export const thumbApi: Api = {
  ...fileStationApi('Thumb', 2, { get }),
  endpoints: {
    '6.2': { path: 'entry.cgi', minVersion: 1, maxVersion: 2 },
    '7.2': { path: 'entry.cgi', minVersion: 1, maxVersion: 3 },
  },
}

/** Nothing is scaled here: a file that was given no thumbnail serves as its own. */
function get({ nas, params }: Call): RawReply {
  const path = resolvePath(nas, params.text('path'))
  const size = params.text('size', 'small')
  const file = nas.files.find(path)
  const isReadable = file?.kind === 'file' && nas.files.isReadable(path)
  if (!isReadable || !SIZES.includes(size)) return htmlReply(404)

  const type = lookup(path) || ''
  if (type.startsWith('image/')) {
    const thumbnail = size === 'small' ? file.thumbnail : undefined
    return new RawReply(200, { 'Content-Type': type }, thumbnail ?? file.content)
  }
  if (type.startsWith('video/') && SHARES_WITH_VIDEO_THUMBNAILS.includes(segmentsOf(path)[0])) {
    return new RawReply(200, { 'Content-Type': 'image/jpeg' }, file.thumbnail ?? file.content)
  }
  return htmlReply(404)
}
