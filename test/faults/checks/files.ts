import { type Check, quote, repeatsAmong } from './check'

/** No two files are alike, so one that has only moved is still found. */
export const findLostFiles: Check = ({ ledger, onServers }) => {
  const surviving = new Set(onServers.values())
  return [...ledger.planted]
    .filter(([place, content]) => !surviving.has(content) && !ledger.expendable.has(place))
    .map(([place]) => `Lost file: ${place}`)
}

export const findWrongDownloads: Check = ({ ledger, onPhone }) => [
  ...[...onPhone]
    .filter(([, content]) => !ledger.wantedOnPhone.has(content))
    .map(([place, content]) => `Wrong download: ${place} holds ${quote(content)}`),
  ...repeatsAmong([...onPhone.values()]).map(
    (content) => `Done twice: download of ${quote(content)}`,
  ),
]
