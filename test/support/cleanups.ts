const cleanups: (() => unknown)[] = []

/** Registers `cleanup` to run after the current test, last registered first. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup)
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
}
