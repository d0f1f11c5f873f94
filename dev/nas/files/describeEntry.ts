import { toSeconds } from '../clock'
import type { Call } from '../types'
import { segmentsOf, type Located } from './fileTree'
import { sizeOf, typeOf } from './listing'

type Fields = Record<string, ((located: Located, call: Call) => unknown) | undefined>

const COMMON_FIELDS: Fields = {
  mount_point_type: () => '',
  owner: (_, { account }) => ({
    gid: 100,
    group: 'users',
    uid: account.uid,
    user: account.username,
  }),
  real_path({ path }, { nas }) {
    const { volume = 1 } = nas.files.folder(`/${segmentsOf(path)[0]}`)
    return `/volume${volume}${path}`
  },
  time({ entry }) {
    const seconds = toSeconds(entry.modifiedMs)
    const crtime = toSeconds(entry.createdMs ?? entry.modifiedMs)
    return { atime: seconds, crtime, ctime: seconds, mtime: seconds }
  },
}

const ENTRY_FIELDS: Fields = {
  ...COMMON_FIELDS,
  perm: describeRights,
  size: ({ entry }) => sizeOf(entry),
  type: ({ entry }) => typeOf(entry),
}

const SHARE_FIELDS: Fields = {
  ...COMMON_FIELDS,
  perm: (located, call) => ({
    ...describeRights(located, call),
    acl_enable: true,
    adv_right: { disable_download: false, disable_list: false, disable_modify: false },
    is_share_readonly: false,
    // DSM says this even where the ACL forbids writing.
    share_right: 'RW',
  }),
  volume_status: (_, { nas }) => ({
    freespace: nas.space.freeBytes,
    readonly: false,
    totalspace: nas.space.totalBytes,
  }),
}

/** An entry as File Station sends it, with only the `additional` fields that the call asks for. */
export function describeEntry(call: Call, located: Located): object {
  const { path, entry } = located
  const described = { isdir: entry.kind === 'folder', name: entry.name, path }
  const wanted = call.params.list('additional', [])
  if (wanted.length === 0) return described

  const fields = segmentsOf(path).length === 1 ? SHARE_FIELDS : ENTRY_FIELDS
  const additional = Object.fromEntries(wanted.map((name) => [name, fields[name]?.(located, call)]))
  return { additional, ...described }
}

function describeRights({ path }: Located, { nas }: Call): object {
  const access = nas.files.accessTo(path)
  const read = access !== 'none'
  const write = access === 'write'
  const acl = { append: write, del: write, exec: read, read, write }
  return { acl, is_acl_mode: true, posix: 775 }
}
