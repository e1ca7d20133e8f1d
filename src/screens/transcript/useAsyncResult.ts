import { useEffect, useState } from 'react'

/** Returns the result of the memoized `compute`, or `null` until it has one. */
export function useAsyncResult<Result>(
  compute: () => Promise<Result> | null
): Result | null {
  const [latest, setLatest] = useState<{ compute: unknown; result: Result }>()

  useEffect(() => {
    let isCurrent = true
    void compute()?.then((result) => {
      if (isCurrent) setLatest({ compute, result })
    })
    return () => {
      isCurrent = false
    }
  }, [compute])

  return latest?.compute === compute ? latest.result : null
}
