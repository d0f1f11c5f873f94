import { failedLinks } from '@/lib/downloadStation/outboxRules'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { CREATE, LINK, linksOn, numberedLinks, startDownloads } from '../../support/downloadStation'
import { eventually } from '../../support/eventually'

const outcomes = ({ results }) => results.map(({ outcome }) => outcome)

test('20 links, one with a comma and one refused at first, end as 20 tasks', async () => {
  const { nas, outbox, place } = await startDownloads()
  const links = [...numberedLinks(19), 'https://mirror.example/a,b.iso']
  nas.inject(
    { ...CREATE, when: ({ params }) => params.url[0] === links[7] },
    { kind: 'error', code: 100 },
  )

  const first = await outbox.send(place, links)
  await outbox.send(place, failedLinks(first))

  expect(linksOn(nas).sort()).toEqual(links.sort())
})

test('each link has its own result', async () => {
  const { nas, outbox, place } = await startDownloads()
  nas.downloadStation.switches.taskLimit = 1
  const links = numberedLinks(2)

  expect((await outbox.send(place, links)).results).toEqual([
    { link: links[0], outcome: 'added', reason: null },
    { link: links[1], outcome: 'failed', reason: expect.stringMatching(/too many tasks/) },
  ])
})

test('neither an added link nor a refused one stays in the outbox', async () => {
  const { nas, outbox, place } = await startDownloads()
  nas.downloadStation.switches.taskLimit = 1

  await outbox.send(place, numberedLinks(2))

  expect(outbox.store.getState().entries).toEqual([])
})

test('a double tap makes one task', async () => {
  const { nas, outbox, place } = await startDownloads()

  await Promise.all([outbox.send(place, [LINK]), outbox.send(place, [LINK])])

  expect(linksOn(nas)).toEqual([LINK])
})

test('a stopped Download Station fails the link at once', async () => {
  const { outbox, place } = await startDownloads({}, { packages: { DownloadStation: 'stopped' } })

  expect((await outbox.send(place, [LINK])).results).toMatchObject([
    { outcome: 'failed', reason: 'Download service unavailable on this server' },
  ])
})

test('an account with no default folder is noticed, even when a folder is given', async () => {
  const { outbox, serverId } = await startDownloads(ACCOUNTS.family)

  expect(await outbox.send({ serverId, path: '/video' }, [LINK])).toMatchObject({
    results: [{ outcome: 'added' }],
    lacksDefaultFolder: true,
  })
})

test('a link that cannot be stored is not sent', async () => {
  const { nas, phone, outbox, place } = await startDownloads()
  phone.storage.failsToWrite = true

  await expect(outbox.send(place, [LINK])).rejects.toThrow(/could not be saved/)
  expect(linksOn(nas)).toEqual([])
})

describe('a create that gets no answer', () => {
  test.each(['dropAfter', 'cutBody'])('is found in the list after %s', async (kind) => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind })

    expect(outcomes(await outbox.send(place, [LINK]))).toEqual(['added'])
  })

  test('is not proved by an older task with the same link', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.downloadStation.add({ uri: LINK })
    nas.inject(CREATE, { kind: 'dropBefore' })

    expect(outcomes(await outbox.send(place, [LINK]))).toEqual(['queued'])
  })

  test('is not proved by a new task with the same link in another folder', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind: 'dropBefore' })
    await outbox.send(place, [LINK])
    nas.downloadStation.add({ uri: LINK, destination: 'video' })

    await outbox.flush(place.serverId)

    await eventually(() =>
      expect(nas.downloadStation.tasks()).toMatchObject([
        { destination: 'video' },
        { destination: 'downloads' },
      ]),
    )
  })

  test('is sent again once the NAS is seen to have no task for it', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind: 'dropBefore' })

    await outbox.send(place, [LINK])

    await eventually(() => expect(linksOn(nas)).toEqual([LINK]))
  })

  test('is not sent again while a task in the list is unreadable', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.downloadStation.add({ title: null })
    nas.inject(CREATE, { kind: 'dropBefore' })

    expect(outcomes(await outbox.send(place, [LINK]))).toEqual(['unknown'])
  })

  test('is left to the user after three tries', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind: 'html', status: 502 }, Infinity)
    await outbox.send(place, [LINK])
    await eventually(() => expect(outbox.store.getState().entries[0].state).toBe('unknown'))

    await outbox.flush(place.serverId)

    expect(nas.callsTo(CREATE.api)).toHaveLength(3)
  })

  test('is sent again when the user asks', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind: 'dropBefore' })
    await outbox.send(place, [LINK])

    await outbox.resend(outbox.store.getState().entries[0].id, place)

    expect(linksOn(nas)).toEqual([LINK])
  })

  test('is looked for once more before it is sent again', async () => {
    const { nas, outbox, place } = await startDownloads()
    nas.inject(CREATE, { kind: 'dropBefore' })
    await outbox.send(place, [LINK])
    nas.downloadStation.add({ uri: LINK })

    await outbox.resend(outbox.store.getState().entries[0].id, place)

    expect(linksOn(nas)).toEqual([LINK])
  })

  test('leaves the links after it queued when the server is gone', async () => {
    const { nas, outbox, place } = await startDownloads()
    const held = nas.inject(CREATE, { kind: 'holdReply' })
    const sending = outbox.send(place, numberedLinks(3))
    await held.reached

    nas.setReachability('dropping')

    expect(outcomes(await sending)).toEqual(['unknown', 'queued', 'queued'])
  })
})
