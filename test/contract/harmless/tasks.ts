import { randomBytes } from 'node:crypto'

import type { Scratch } from './scratch'
import { afterTest } from '../../support/cleanup'
import { eventually } from '../../support/eventually'

export function taskTests(scratch: Scratch) {
  /** Nobody shares a random hash, so this task never downloads anything. */
  async function addOwnTask() {
    const { client, folder } = scratch
    const link = `magnet:?xt=urn:btih:${randomBytes(20).toString('hex')}&dn=farbay,test`
    const find = async () => (await client.listTasks()).find((task) => task.uri === link)

    await client.addTask(link, folder)
    const { id } = await find()
    afterTest(() => client.deleteTask(id, false))
    return { id, find }
  }

  /** A NAS can undo a pause that comes right after the task was added. */
  function pauseForGood({ id, find }) {
    return eventually(async () => {
      await scratch.client.pause(id)
      expect([await find(), await find()]).toMatchObject([
        { status: 'paused' },
        { status: 'paused' },
      ])
    })
  }

  test('a new task is listed with its link and its folder', async () => {
    const task = await addOwnTask()

    expect(await task.find()).toMatchObject({ type: 'bt', destination: scratch.folder })
  })

  test('a paused task can be resumed', async () => {
    const task = await addOwnTask()
    await pauseForGood(task)

    await scratch.client.resume(task.id)

    expect(await task.find()).not.toMatchObject({ status: 'paused' })
  })

  test('a deleted task is no longer listed', async () => {
    const task = await addOwnTask()

    await scratch.client.deleteTask(task.id, false)

    expect(await task.find()).toBeUndefined()
  })
}
