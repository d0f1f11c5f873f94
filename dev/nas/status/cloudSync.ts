import { forAdministrators, offLimits } from './access'
import type { StatusData } from './statusData'
import { onEveryProfile } from '../endpoints'
import type { Params } from '../http/params'
import type { Api } from '../types'

export function createCloudSyncApi(statusData: StatusData): Api {
  return {
    name: 'SYNO.CloudSync',
    endpoints: onEveryProfile('entry.cgi', 1, 1),
    format: 'json',
    package: 'CloudSync',
    methods: {
      list_conn: forAdministrators(() => listConnections(statusData)),
      get_log: forAdministrators(({ params }) => listErrors(statusData, params)),
      ...offLimits('pause', 'resume', 'unlink', 'get_conn_auth_info'),
    },
  }
}

function listConnections({ cloudLinks }: StatusData): object {
  const conn = cloudLinks.map(({ name, status, unfinishedFiles = 0, error }, index) => ({
    ...(error && { error: error.code, error_desc: error.description }),
    id: index + 1,
    status,
    task_display_name: name,
    unfinished_files: unfinishedFiles,
  }))
  return { conn, is_admin_mode: true, is_pause: false, total: conn.length }
}

function listErrors({ cloudLinks }: StatusData, params: Params): object {
  const errors = cloudLinks[params.number('connection_id') - 1]?.loggedErrors ?? []
  const offset = params.number('offset')
  const items = errors.slice(offset, offset + params.number('limit')).map(({ time, fileName }) => ({
    error_code: -36,
    file_name: fileName,
    log_level: 2,
    path: `/docs/${fileName}`,
    time,
  }))
  return { items, total: errors.length }
}
