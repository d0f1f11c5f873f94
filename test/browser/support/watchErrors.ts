import type { Page } from '@playwright/test'

/** Reports uncaught errors, and errors that the app's code logs. */
export function watchErrors(page: Page, onError: (message: string) => void): void {
  page.on('pageerror', (error) => onError(error.stack ?? error.message))
  page.on('console', (message) => {
    // Chromium itself logs every 404, though for DSM that is an ordinary answer.
    const isFromChromium = message.text().startsWith('Failed to load resource')
    if (message.type() === 'error' && !isFromChromium) onError(message.text())
  })
}
