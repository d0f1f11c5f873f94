import { ACCOUNTS } from '../../../dev/fakeNas'
import { afterTest } from '../../support/cleanup'
import { eventually } from '../../support/eventually'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { resultsOf, untilCleaned, untilPhase } from '../../support/search'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const START = { api: 'FileStation.Search', method: 'start' }

/** Both servers hold /photo/Lake.jpg, and the search screen was opened from Home's /docs. */
async function startWithTwoServers(officeAccount = ACCOUNTS.owner) {
  const [home, office] = [await startNas(), await startNas()]
  for (const nas of [home, office]) nas.files.write('/photo/Lake.jpg', 'A')
  const phone = createTestPhone()
  const homeId = await saveServer(phone, home)
  const officeId = await saveServer(phone, office, { ...officeAccount, name: 'Office' })
  const core = await startCore(phone)
  const searcher = core.searches.within({ serverId: homeId, path: '/docs' })
  afterTest(async () => {
    searcher.close()
    await Promise.all([home, office].map(untilCleaned))
  })
  const search = () => searcher.filter({ isOnAllServers: true }, 'lake')
  return { home, office, homeId, officeId, core, searcher, search }
}

function untilFoundOn(searcher, ...serverIds) {
  return eventually(() => {
    const found = resultsOf(searcher).hits.map(({ search }) => search.folder.serverId)
    expect(found.sort()).toEqual(serverIds.sort())
  })
}

function untilFailedOn(searcher, serverId) {
  return eventually(() => expect(resultsOf(searcher).failures).toMatchObject([{ serverId }]))
}

test('the same path on two servers gives two hits', async () => {
  const { homeId, officeId, searcher, search } = await startWithTwoServers()

  search()

  await untilFoundOn(searcher, homeId, officeId)
  expect(resultsOf(searcher).hits.map(({ entry }) => entry.name)).toEqual(['Lake.jpg', 'Lake.jpg'])
})

test('a server that does not answer holds up no other', async () => {
  const { office, homeId, searcher, search } = await startWithTwoServers()
  office.inject({ api: 'API.Info' }, { kind: 'holdRequest' })

  search()
  const atHome = searcher.store.getState().searches.find(({ folder }) => folder.serverId === homeId)
  await untilPhase(atHome, 'finished')

  expect(resultsOf(searcher)).toMatchObject({ phase: 'searching', hasAnyKind: true })
})

test('a server that needs a code fails without a prompt', async () => {
  const { officeId, core, searcher, search } = await startWithTwoServers(ACCOUNTS.twoFactor)

  search()
  await untilFailedOn(searcher, officeId)

  expect(core.codePrompts.store.getState().waiting).toEqual([])
})

test('trying a failed server again does not search the others again', async () => {
  const { home, office, homeId, officeId, searcher, search } = await startWithTwoServers()
  office.inject(START, { kind: 'error', code: 407 })
  search()
  await untilFailedOn(searcher, officeId)

  searcher.retryOn(officeId)
  await untilFoundOn(searcher, homeId, officeId)

  expect(home.callsTo(START.api, START.method)).toHaveLength(1)
})
