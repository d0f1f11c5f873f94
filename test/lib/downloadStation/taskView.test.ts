import {
  describeActivity,
  describeAmount,
  describePercent,
} from '@/lib/downloadStation/describeTask'
import { arrangeTasks, countByFilter, searchTasks } from '@/lib/downloadStation/taskView'

const task = (details) => ({
  status: 'downloading',
  statusNote: null,
  size: 0,
  downloaded: 0,
  speed: 0,
  uploadSpeed: 0,
  ...details,
})
const titles = (tasks) => tasks.map(({ title }) => title)

const STATUSES = ['waiting', 'downloading', 'paused', 'finishing', 'finished', 'seeding', 'error']
const ONE_OF_EACH = STATUSES.map((status) => task({ status, title: status, createdAt: 0 }))

const DISCS = [
  task({ title: 'disc 10', createdAt: 1, size: 20, speed: 3 }),
  task({ title: 'Disc 9', createdAt: 3, size: 10, speed: 1 }),
  task({ title: 'Extras', createdAt: 2, size: 30, speed: 2 }),
]

test.each([
  ['All', STATUSES],
  ['Active', ['waiting', 'downloading', 'finishing']],
  ['Paused', ['paused']],
  ['Finished', ['finished', 'seeding']],
  ['Error', ['error']],
])('the filter %s shows %j', (filter, statuses) => {
  expect(titles(arrangeTasks(ONE_OF_EACH, filter, 'oldest'))).toEqual(statuses)
})

test.each(['Paused', 'Finished'])('a torrent that is paused at 100%% is under %s', (filter) => {
  const paused = task({ status: 'paused', size: 10, downloaded: 10 })

  expect(arrangeTasks([paused], filter, 'oldest')).toEqual([paused])
})

test('each filter counts its tasks', () => {
  expect(countByFilter(ONE_OF_EACH)).toEqual({
    All: 7,
    Active: 3,
    Paused: 1,
    Finished: 2,
    Error: 1,
  })
})

test.each([
  ['newest', ['Disc 9', 'Extras', 'disc 10']],
  ['oldest', ['disc 10', 'Extras', 'Disc 9']],
  ['name', ['Disc 9', 'disc 10', 'Extras']],
  ['size', ['Extras', 'disc 10', 'Disc 9']],
  ['speed', ['disc 10', 'Extras', 'Disc 9']],
])('the order by %s is %j', (order, expected) => {
  expect(titles(arrangeTasks(DISCS, 'All', order))).toEqual(expected)
})

test('a search matches every word, in any order and letter case', () => {
  expect(titles(searchTasks(DISCS, ' 9  DISC'))).toEqual(['Disc 9'])
})

test.each([
  [0, 500, '—'],
  [100, 29, '29%'],
  [10_000, 9999, '99%'],
  [100, 130, '100%'],
])('a size of %i with %i downloaded reads %s', (size, downloaded, percent) => {
  expect(describePercent(task({ size, downloaded }))).toBe(percent)
})

test.each([
  [0, 0, 'Size unknown'],
  [0, 2048, '2 KiB so far'],
  [4096, 1024, '1 KiB of 4 KiB'],
  [4096, 5000, '4 KiB'],
])('a size of %i with %i downloaded amounts to "%s"', (size, downloaded, amount) => {
  expect(describeAmount(task({ size, downloaded }))).toBe(amount)
})

test('a moving task shows its speed and the time left', () => {
  const moving = task({ size: 200 * 1024, downloaded: 20 * 1024, speed: 1024 })

  expect(describeActivity(moving)).toBe('1 KiB/s · 3 minutes left')
})
