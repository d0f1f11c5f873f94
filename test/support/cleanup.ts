const cleanups: (() => unknown)[] = []

/** Runs after the current test, last registered first. One that throws fails the test. */
export function afterTest(cleanup: () => unknown): void {
  cleanups.push(cleanup)
}

afterEach(async () => {
  const failures: unknown[] = []
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup()
    } catch (error) {
      failures.push(error)
    }
  }
  if (failures.length > 0) throw failures[0]
})
