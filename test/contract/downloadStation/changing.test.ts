import { connectOwner } from '../../support/connectOwner'
import { PAUSE } from '../../support/downloadStation'
import { PROFILES } from '../../support/nas'

async function connectWithTask(status, profile) {
  const { nas, client } = await connectOwner({ profile })
  return { nas, client, task: nas.downloadStation.add({ status }) }
}

describe.each(PROFILES)('changing a task on DSM %s', (profile) => {
  test.each([
    ['pause', 'downloading', 'paused'],
    ['pause', 'paused', 'paused'],
    ['resume', 'paused', 'waiting'],
    ['resume', 'error', 'waiting'],
    ['resume', 'downloading', 'downloading'],
  ])('%s leaves a task that was %s %s, with no error', async (action, before, after) => {
    const { client, task } = await connectWithTask(before, profile)

    await client[action](task.id)

    expect(task.status).toBe(after)
  })

  test('a finished task cannot be paused', async () => {
    const { client, task } = await connectWithTask('finished', profile)

    await expect(client.pause(task.id)).rejects.toThrow(/in its present state/)
  })

  test('a task that is gone cannot be resumed', async () => {
    const { client } = await connectOwner({ profile })

    await expect(client.resume('dbid_9')).rejects.toThrow('That task no longer exists.')
  })

  test('each task of one request gets its own answer', async () => {
    const { nas, client, task } = await connectWithTask('downloading', profile)
    const finished = nas.downloadStation.addFinished()

    expect(await client.changeTasks('pause', [task.id, finished.id])).toEqual([
      { id: task.id, error: null },
      { id: finished.id, error: expect.objectContaining({ code: 405 }) },
    ])
  })
})

test('a pause whose answer is lost is confirmed from the list', async () => {
  const { nas, client, task } = await connectWithTask('downloading')
  nas.inject(PAUSE, { kind: 'dropAfter' })

  await expect(client.pause(task.id)).resolves.toBeUndefined()
})

test('a pause that got no answer and shows no effect has an unknown outcome', async () => {
  const { nas, client, task } = await connectWithTask('downloading')
  nas.inject(PAUSE, { kind: 'dropBefore' })

  await expect(client.pause(task.id)).rejects.toMatchObject({ kind: 'answerLost' })
})

test('1,200 tasks are changed 500 at a time', async () => {
  const { nas, client } = await connectOwner()
  const ids = Array.from({ length: 1200 }, () => nas.downloadStation.add().id)

  await client.changeTasks('pause', ids)

  const sizes = nas.callsTo(PAUSE.api, 'pause').map(({ params }) => params.id.split(',').length)
  expect(sizes).toEqual([500, 500, 200])
})
