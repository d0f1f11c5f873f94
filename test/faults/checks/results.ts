import { difference } from 'es-toolkit'

import { type Check, quote } from './check'

export const findFalseReports: Check = ({ log, onServers, onPhone }) => {
  const contentAt = (location: string) => onServers.get(location) ?? onPhone.get(location) ?? null
  return log.reports.flatMap(({ label, isDone, changes }) => {
    const [unmet] = changes.find(([location, content]) => contentAt(location) !== content) ?? []
    if (isDone && unmet)
      return `False done: “${label}”, but ${unmet} holds ${quote(contentAt(unmet))}`
    if (!isDone && !unmet) return `False failure: “${label}”, but ${changes[0][0]} was changed`
    return []
  })
}

/** Each job, link or transfer that the app accepted must be done, or still be listed for the user. */
export const findLostWork: Check = ({ log, servers, app }) => {
  const { downloadStation, transfers } = app.core
  const knownLinks = [
    ...servers.flatMap(({ nas }) => nas.downloadStation.tasks()).map(({ uri }) => uri),
    ...downloadStation.outbox.store.getState().entries.map(({ link }) => link),
  ]
  const lostLinks = difference([...log.accepted.links], knownLinks)
  const lostTransfers = [...log.accepted.transfers].filter((id) => !transfers.find(id))
  const lostItems = difference([...log.jobItems.sent], [...log.jobItems.reported])
  return [
    ...lostItems.map((item) => `Lost job: ${item} has no result`),
    ...lostLinks.map((link) => `Lost link: ${link}`),
    ...lostTransfers.map((id) => `Lost transfer: ${id}`),
  ]
}
