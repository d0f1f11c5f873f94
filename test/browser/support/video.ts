import { expect, type Page } from '@playwright/test'

import { tap } from './actions'

// Every episode of the demo series shows its first line then.
const FIRST_SUBTITLE_SECOND = 3

export function positionOf(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime)
}

export async function seekTo(page: Page, position: number): Promise<void> {
  await page.locator('video').evaluate((video: HTMLVideoElement, second) => {
    video.currentTime = second
  }, position)
}

export async function waitUntilPlaying(page: Page): Promise<void> {
  await expect.poll(() => positionOf(page)).toBeGreaterThan(0)
}

/** A subtitle shows for only a few seconds of play, which a slow computer would miss. */
export async function pauseOnFirstSubtitle(page: Page): Promise<void> {
  await waitUntilPlaying(page)
  await tap(page, 'Pause')
  await seekTo(page, FIRST_SUBTITLE_SECOND)
}
