import { healthOfSummary } from '@/lib/status/serverHealth'
import { usageSeverity } from '@/lib/status/usage'
import type { StatusSummary } from '@/types/status'

const DRIVE = { service: 'drive', state: 'running', running: true, needsAttention: false }
const VOLUME = { name: 'Volume 1', usedBytes: 50, totalBytes: 100, warning: null }
const STOPPED = { state: 'stopped', running: false }
const FAILING = [{ name: 'Drive 2', warning: 'failing' }]

function summaryWith({ drive = {}, volume = {}, disks = [] }) {
  const storage = { volumes: [{ ...VOLUME, ...volume }], disks }
  return { services: [{ ...DRIVE, ...drive }], storage } as StatusSummary
}

test.each([
  ['Running Synology Drive', 'ok', {}],
  ['No sync service installed', 'ok', { drive: { state: 'notInstalled', running: false } }],
  ['Synology Drive: state unknown', 'unknown', { drive: { state: 'unknown', running: false } }],
  ['Synology Drive is stopped', 'caution', { drive: STOPPED }],
  ['Synology Drive needs attention', 'caution', { drive: { needsAttention: true } }],
  ['Volume 1 is 95% full', 'error', { volume: { usedBytes: 95 } }],
  ['Volume 1: degraded', 'error', { volume: { warning: 'degraded' } }],
  ['Drive 2: failing · 1 more', 'error', { drive: STOPPED, disks: FAILING }],
])('a line that reads "%s" ranks as %s', (text, severity, facts) => {
  expect(healthOfSummary(summaryWith(facts))).toEqual({ text, severity })
})

test('a server whose storage could not be read does not pass for healthy', () => {
  expect(healthOfSummary({ services: [], storage: null }).severity).toBe('unknown')
})

test.each([
  [0.75, null],
  [0.76, 'caution'],
  [0.9, 'caution'],
  [0.91, 'error'],
])('the severity for a usage of %d is %s', (fraction, severity) => {
  expect(usageSeverity(fraction)).toBe(severity)
})
