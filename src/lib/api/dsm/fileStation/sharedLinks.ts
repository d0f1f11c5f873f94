import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { hasCode, hasKind, NasError, throwInvalidInput } from '@/lib/api/nasError'
import { assertItems } from '@/lib/files/guards'
import { findPasswordProblem } from '@/lib/sharedLinks/linkOptions'
import type { LinkOptions, SharedLink, SharedLinkList } from '@/types/sharedLinks'

const api = 'SYNO.FileStation.Sharing'

// DSM answers an unknown id with its code for any failure, and the guide has a code of its own.
const MAYBE_UNKNOWN_LINK = [401, 2000]

// The guide writes "no expiry" as 0, and DSM 7 as empty text.
const NO_EXPIRY = ['0', '']

const linkSchema = v.object({
  id: v.string(),
  url: v.string(),
  path: v.string(),
  isFolder: v.optional(v.boolean(), false),
  has_password: v.boolean(),
  date_expired: v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
  status: v.fallback(v.picklist(['valid', 'invalid', 'expired', 'broken']), 'invalid'),
})

const createdSchema = v.object({
  links: v.tuple([v.object({ id: v.optional(v.string()), error: v.optional(v.number(), 0) })]),
})

export async function listLinks(dsm: Dsm): Promise<SharedLinkList> {
  const schema = v.object({ links: rowsOf(linkSchema) })
  const { links } = await dsm.read({ api, method: 'list', schema })
  return { links: links.rows.map(toSharedLink), unreadableCount: links.unreadableCount }
}

/** The answer lacks the stored expiry and can get lost, so the link is always read from the list. */
export async function createLink(
  dsm: Dsm,
  path: string,
  options: LinkOptions = {},
): Promise<SharedLink> {
  assertItems([path])
  const problem = findPasswordProblem(options.password ?? '')
  if (problem) throwInvalidInput(problem)

  const earlierIds = new Set((await listLinks(dsm)).links.map((link) => link.id))
  const id = await sendCreate(dsm, path, options)
  const { links } = await listLinks(dsm).catch(failAsUnconfirmed)
  const isNew = (link: SharedLink) => link.path === path && !earlierIds.has(link.id)
  const link = links.find((each) => (id ? each.id === id : isNew(each))) ?? failAsUnconfirmed()

  const dropped = findDroppedTerm(link, options)
  if (!dropped) return link
  // Only a link that this call is known to have made may be taken back.
  if (!id || !isNew(link)) failAsLacking(dropped)
  await revokeLink(dsm, id).catch(() => failAsLacking(dropped))
  throw new NasError(
    'refused',
    `The server ignored the ${dropped}, so Farbay revoked the link. Make one without it, or use DSM.`,
  )
}

export async function revokeLink(dsm: Dsm, id: string): Promise<void> {
  try {
    await dsm.write({ api, method: 'delete', params: { id }, schema: v.unknown() })
  } catch (error) {
    const mayBeGone = hasKind(error, 'answerLost') || hasCode(error, ...MAYBE_UNKNOWN_LINK)
    if (!mayBeGone) throw error
    const { links, unreadableCount } = await listLinks(dsm)
    if (unreadableCount > 0 || links.some((link) => link.id === id)) throw error
  }
}

/** Resolves to the link's id, or to nothing when the answer was lost. */
async function sendCreate(
  dsm: Dsm,
  path: string,
  { password, expiresOn }: LinkOptions,
): Promise<string | undefined> {
  try {
    const params = { path: [path], password: password || undefined, date_expired: expiresOn }
    const { links } = await dsm.write({ api, method: 'create', params, schema: createdSchema })
    if (links[0].error !== 0) throw dsmError(api, links[0].error)
    return links[0].id
  } catch (error) {
    if (hasKind(error, 'answerLost')) return undefined
    if (!hasKind(error, 'noPermission')) throw error
    throw new NasError(
      'noPermission',
      'This account may not share this item. An administrator can allow it in File Station’s settings.',
    )
  }
}

function findDroppedTerm(link: SharedLink, { password, expiresOn }: LinkOptions): string | null {
  if (password && !link.hasPassword) return 'password'
  return expiresOn && !link.expiry ? 'expiry date' : null
}

function failAsLacking(term: string): never {
  throw new NasError(
    'answerLost',
    `The server has a link to this item with no ${term}. Check your shared links.`,
  )
}

function failAsUnconfirmed(): never {
  throw new NasError(
    'answerLost',
    'The server did not confirm the link, but it may exist. Check your shared links before you make another.',
  )
}

function toSharedLink(link: v.InferOutput<typeof linkSchema>): SharedLink {
  const { id, url, path, status } = link
  const expiry = NO_EXPIRY.includes(link.date_expired) ? null : link.date_expired
  return { id, url, path, status, expiry, isDir: link.isFolder, hasPassword: link.has_password }
}
