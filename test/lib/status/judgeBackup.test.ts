import { addDays } from 'date-fns/addDays'

import { judgeBackup } from '@/lib/status/judgeBackup'

const NOW = new Date(2027, 0, 20, 9).getTime()
const inDays = (days) => (days === null ? null : addDays(NOW, days).getTime())

function judge({ last = 0, next = 1, ...words }) {
  const task = { name: 'Photos', state: 'backupable', result: 'done', ...words }
  return judgeBackup({ ...task, lastRunAt: inDays(last), nextRunAt: inDays(next) }, NOW)
}

test.each([
  [{ result: 'done' }, 'ok'],
  [{ result: 'backingup' }, 'unknown'],
  [{ result: 'cancel' }, 'caution'],
  [{ result: 'none' }, 'caution'],
  [{ result: 'partial' }, 'caution'],
  [{ state: 'relinkable' }, 'caution'],
  [{ result: 'fail' }, 'error'],
  [{ state: 'broken' }, 'error'],
  [{ last: null }, 'unknown'],
])('a task with %j ranks as %s', (facts, severity) => {
  expect(judge(facts).severity).toBe(severity)
})

test.each([
  ['a weekly task on its seventh day', { last: -7, next: 0 }, 'Succeeded'],
  ['a monthly task between two runs', { last: -21, next: 10 }, 'Succeeded'],
  ['a task whose next run lies in the past', { last: -3, next: -2 }, 'No backup for 3 days'],
  ['a task whose next run keeps moving on', { last: -9, next: 1 }, 'No backup for 9 days'],
  ['a task that is no longer scheduled', { last: -9, next: null }, 'No backup for 9 days'],
])('%s reads as it should', (_case, times, text) => {
  expect(judge(times).text).toBe(text)
})
