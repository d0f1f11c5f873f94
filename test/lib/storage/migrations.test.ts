import {
  jobsFromVersion1,
  outboxFromVersion1,
  transfersFromVersion1,
} from '@/lib/storage/migrations'

import pending from '../../stores/storedByVersion1.json'
import failed from '../../stores/storedByVersion1WithFailures.json'

// What the app makes of the migrated samples is tested in stores/storedByVersion1.test.ts.
describe.each([
  ['jobs', jobsFromVersion1],
  ['outbox', outboxFromVersion1],
  ['transfers.0', transfersFromVersion1],
])('the step from version 1 of %s', (key, migrate) => {
  const rows = [...pending.storage[key].data, ...failed.storage[key].data]

  test('keeps every row', () => {
    expect(migrate(structuredClone(rows))).toHaveLength(rows.length)
  })

  test('leaves its input unchanged', () => {
    const input = structuredClone(rows)

    migrate(input)

    expect(input).toEqual(rows)
  })

  test('refuses a damaged row instead of dropping it', () => {
    expect(() => migrate([...rows, 'damaged'])).toThrow(/Invalid type/)
  })
})
