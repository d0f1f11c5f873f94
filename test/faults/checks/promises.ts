import { difference } from 'es-toolkit'

import { type Check, quote } from './check'

export const findFalseReports: Check = ({ ledger, onServers, onPhone }) => {
  const contentAt = (place: string) => onServers.get(place) ?? onPhone.get(place) ?? null
  return ledger.reports.flatMap(({ words, isDone, facts }) => {
    const [unmet] = facts.find(([place, content]) => contentAt(place) !== content) ?? []
    if (isDone && unmet)
      return `False done: “${words}”, but ${unmet} holds ${quote(contentAt(unmet))}`
    if (!isDone && !unmet) return `False failure: “${words}”, but ${facts[0][0]} was changed`
    return []
  })
}

/** What the app has taken on is carried out, or stays where the user can see it. */
export const findLostWork: Check = ({ ledger, servers, app }) => {
  const { downloadStation, transfers } = app.core
  const knownLinks = [
    ...servers.flatMap(({ nas }) => nas.downloadStation.tasks()).map(({ uri }) => uri),
    ...downloadStation.outbox.store.getState().entries.map(({ link }) => link),
  ]
  const lostLinks = difference([...ledger.accepted.links], knownLinks)
  const lostTransfers = [...ledger.accepted.transfers].filter((id) => !transfers.find(id))
  return [
    ...lostLinks.map((link) => `Lost link: ${link}`),
    ...lostTransfers.map((id) => `Lost transfer: ${id}`),
  ]
}
