import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { PRIVACY_POLICY } from '@/components/settings/privacyPolicy'

test('PRIVACY.md is word for word the policy that About shows', () => {
  const page = readFileSync(join(__dirname, '../../PRIVACY.md'), 'utf8')
  const published = page.split(/\n\s*\n/).map((block) => block.trim().replace(/\s+/g, ' '))
  const shown = Object.entries(PRIVACY_POLICY).flatMap(([heading, paragraphs]) => [
    `## ${heading}`,
    ...paragraphs,
  ])

  expect(published).toEqual(['# Farbay’s privacy policy', ...shown])
})
