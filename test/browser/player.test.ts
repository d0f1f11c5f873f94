import { expect, type Page } from '@playwright/test'

import { addDemoServers, tap } from './support/actions'
import { test } from './support/test'
import { pauseOnFirstSubtitle, positionOf, seekTo, waitUntilPlaying } from './support/video'
import { readMedia } from '../../dev/demo/sampleMedia'
import type { FakeNas } from '../../dev/fakeNas'

const FILM = readMedia('alpine-lake.mp4')
const NEAR_THE_END = 18

/** Serves only the film's start, so that a seek needs a request. Returns the requested ranges. */
async function playStartOfFilm(page: Page, nas: FakeNas) {
  const ranges: string[] = []
  nas.files.write('/docs/2026/Film.mp4', FILM)
  nas.decideFaultsWith(({ headers: { range } }) => {
    if (range) ranges.push(range)
    return undefined
  })
  const isWholeFilm = (request) => request.headers.range === 'bytes=0-'
  nas.inject({ when: isWholeFilm }, { kind: 'holdReply', afterBytes: 40_000 })
  await addDemoServers(page)
  await tap(page, 'Home', 'docs', '2026', 'Film.mp4')
  await waitUntilPlaying(page)
  return ranges
}

test('a seek in a real mp4 uses a range request', async ({ page, preview }) => {
  const ranges = await playStartOfFilm(page, preview.home)

  await seekTo(page, NEAR_THE_END)

  await expect.poll(() => positionOf(page)).toBeGreaterThan(NEAR_THE_END)
  expect(ranges).toContainEqual(expect.stringMatching(/^bytes=[1-9]\d+-/))
})

test('a seek after the session has expired plays on from there', async ({ page, preview }) => {
  await playStartOfFilm(page, preview.home)
  preview.home.expireSessions()

  await seekTo(page, NEAR_THE_END)

  await expect.poll(() => positionOf(page)).toBeGreaterThan(NEAR_THE_END)
  const firstPlayed = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.played.start(0))
  expect(firstPlayed).toBeCloseTo(NEAR_THE_END, 0)
})

test('the demo series goes on from an MP4 to an MKV with its subtitles', async ({ page }) => {
  await addDemoServers(page)
  await tap(page, 'Home', 'video', 'The Crossing', 'The Crossing S01E02 Evening.mp4')

  await tap(page, 'Next episode')
  await page.getByRole('heading', { name: /S01E03/ }).waitFor()
  await pauseOnFirstSubtitle(page)

  await expect(page.getByText('The moon is up.')).toBeVisible()
})
