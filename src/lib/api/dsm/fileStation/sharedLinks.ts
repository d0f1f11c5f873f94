import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { hasCode, hasKind, NasError, throwInvalidInput } from '@/lib/api/nasError'
import { assertItems } from '@/lib/files/guards'
import { findPasswordProblem } from '@/lib/sharedLinks/linkOptions'
import type { LinkOptions, SharedLink } from '@/types/sharedLinks'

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

export async function listLinks(dsm: Dsm): Promise<SharedLink[]> {
  const schema = v.object({ links: v.array(linkSchema) })
  const { links } = await dsm.read({ api, method: 'list', schema })
  return links.map(toSharedLink)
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

  const earlierIds = new Set((await listLinks(dsm)).map((link) => link.id))
  const id = await sendCreate(dsm, path, options)
  const links = await listLinks(dsm).catch(failAsUnconfirmed)
  const isNew = (link: SharedLink) => link.path === path && !earlierIds.has(link.id)
  return links.find((link) => (id ? link.id === id : isNew(link))) ?? failAsUnconfirmed()
}

export async function revokeLink(dsm: Dsm, id: string): Promise<void> {
  try {
    await dsm.write({ api, method: 'delete', params: { id }, schema: v.unknown() })
  } catch (error) {
    const mayBeGone = hasKind(error, 'answerLost') || hasCode(error, ...MAYBE_UNKNOWN_LINK)
    const isGone = mayBeGone && (await listLinks(dsm)).every((link) => link.id !== id)
    if (!isGone) throw error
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
