import { useState } from 'react'
import { useAppStores } from '@/features/appStoresContext'
import type { RestoreOutcome } from '@/services/billing'

type RequestKind = 'buy' | 'restore'

/** `not_saved`: the entitlement could not be written. */
export type RequestOutcome = RestoreOutcome | 'not_saved'

export interface StoreRequest {
  sendRequest(kind: RequestKind): Promise<RequestOutcome>
  activeKind: RequestKind | null
  /** The outcome of the last request. */
  outcome: RequestOutcome | null
}

export function useStoreRequest(): StoreRequest {
  const { premium } = useAppStores()
  const [activeKind, setActiveKind] = useState<RequestKind | null>(null)
  const [outcome, setOutcome] = useState<RequestOutcome | null>(null)

  async function sendRequest(kind: RequestKind): Promise<RequestOutcome> {
    setOutcome(null)
    setActiveKind(kind)
    const nextOutcome = await premium[kind]().catch(() => 'not_saved' as const)
    setOutcome(nextOutcome)
    setActiveKind(null)
    return nextOutcome
  }

  return { sendRequest, activeKind, outcome }
}
