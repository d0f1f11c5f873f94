import { connectOwner } from '../../support/connectOwner'
import { LIST } from '../../support/downloadStation'
import { addMagnetTasks } from '../../support/magnetTasks'

const asksForDetails = ({ params }) => params.additional.includes('detail')
const linksOf = (tasks) => tasks.map(({ uri }) => uri)

async function afterFirstListing(count) {
  const { nas, client } = await connectOwner()
  const tasks = addMagnetTasks(nas, count)
  await client.listTasks()
  const callsBefore = nas.callsTo(LIST.api).length
  const detailPages = () =>
    nas
      .callsTo(LIST.api)
      .slice(callsBefore)
      .filter(asksForDetails)
      .map(({ params }) => [Number(params.offset), Number(params.limit)])
  return { nas, client, tasks, detailPages }
}

test('a steady poll asks for no details, and still gives them', async () => {
  const { client, tasks, detailPages } = await afterFirstListing(100)

  expect(linksOf(await client.listTasks())).toEqual(linksOf(tasks))
  expect(detailPages()).toEqual([])
})

test('details are read only for a new task and for one that changed its state', async () => {
  const { nas, client, tasks, detailPages } = await afterFirstListing(100)
  tasks[7].status = 'paused'
  nas.downloadStation.add()

  await client.listTasks()

  expect(new Set(detailPages())).toEqual(
    new Set([
      [7, 1],
      [100, 1],
    ]),
  )
})

test('a new task gets its details although another is deleted between the two reads', async () => {
  const { nas, client, tasks } = await afterFirstListing(3)
  const added = nas.downloadStation.add()
  const held = nas.inject({ ...LIST, when: asksForDetails }, { kind: 'holdRequest' })
  const listing = client.listTasks()
  await held.reached

  await client.deleteTask(tasks[0].id, false)
  held.release()

  expect(linksOf(await listing)).toEqual(linksOf([tasks[1], tasks[2], added]))
})

test('a new task behind an odd row gets its details', async () => {
  const { nas, client } = await afterFirstListing(3)
  nas.downloadStation.add({ title: null })
  const { uri } = nas.downloadStation.add()

  expect((await client.listTasks()).at(-1)).toMatchObject({ uri })
})

test('reading afresh finds a destination that was changed in DSM', async () => {
  const { client, tasks } = await afterFirstListing(1)
  tasks[0].destination = 'video'

  await client.readTaskList({ afresh: true })

  expect(await client.listTasks()).toMatchObject([{ destination: '/video' }])
})

test('10,000 magnet tasks, which are too much for one reply, are all listed', async () => {
  const { nas, client } = await connectOwner()
  const tasks = addMagnetTasks(nas, 10_000)

  expect(linksOf(await client.listTasks())).toEqual(linksOf(tasks))
})
