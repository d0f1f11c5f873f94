import { difference } from 'es-toolkit'

import { libraries } from '@/components/settings/licences.json'

import { packages } from '../../package-lock.json'
import { dependencies } from '../../package.json'

// When one of these fails, run `npm run licences`.

test('About lists every dependency of the app', () => {
  const listed = libraries.map(({ name }) => name)

  expect(difference(Object.keys(dependencies), listed)).toEqual([])
})

test('each listed library is installed, under the licence that About gives', () => {
  const installed = Object.entries<{ license?: string }>(packages).map(
    ([folder, { license }]) => `${folder.split('node_modules/').at(-1)}: ${license}`,
  )
  const listed = libraries.map(({ name, licence }) => `${name}: ${licence}`)

  expect(difference(listed, installed)).toEqual([])
})
