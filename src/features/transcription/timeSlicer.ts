/** Leaves most of a 60 Hz frame to rendering and touch handling. */
const SLICE_DURATION_MS = 8

export interface TimeSlicer {
  isSliceOver(): boolean
  /** Lets the event loop run, then starts a new slice. */
  yieldToEventLoop(): Promise<void>
}

/** Splits a long loop so that it never blocks the JS thread. */
export function createTimeSlicer(): TimeSlicer {
  let deadlineMs = Date.now() + SLICE_DURATION_MS
  return {
    isSliceOver: () => Date.now() >= deadlineMs,
    async yieldToEventLoop() {
      await new Promise<void>((resolve) => setTimeout(resolve, 0))
      deadlineMs = Date.now() + SLICE_DURATION_MS
    },
  }
}

/** `Array.prototype.map`, in time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result
): Promise<Result[]> {
  const slicer = createTimeSlicer()
  const results: Result[] = []
  for (let index = 0; index < items.length; index++) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
    results.push(mapItem(items[index], index))
  }
  return results
}
