import { infoApi } from './apis/info'
import { listApi } from './apis/list'
import { thumbApi } from './apis/thumb'
import type { NasState } from './state'
import type { Feature } from './types'

export function createFileStation(_nas: NasState): Feature<object> {
  return { apis: [infoApi, listApi, thumbApi], controls: {} }
}
