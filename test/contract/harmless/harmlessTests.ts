import { browsingTests } from './browsing'
import { operationTests } from './operations'
import type { Scratch } from './scratch'
import { searchTests } from './search'
import { statusTests } from './status'
import { streamTests } from './streams'
import { taskTests } from './tasks'
import { transferTests } from './transfers'

/**
 * These also run against someone's real NAS. So they stay inside the scratch folder, touch only
 * their own tasks, and never try a wrong password, change a setting or make a public link.
 */
export function harmlessTests(scratch: Scratch) {
  describe('browsing', () => browsingTests(scratch))
  describe('file operations', () => operationTests(scratch))
  describe('search', () => searchTests(scratch))
  describe('download tasks', () => taskTests(scratch))
  describe('sync status', () => statusTests(scratch))
  describe('transfers', () => transferTests(scratch))
  describe('streams', () => streamTests(scratch))
}
