export type ProductResult =
  { outcome: 'ok'; localizedPrice: string } | { outcome: 'unavailable' }

export type PurchaseOutcome = 'ok' | 'pending' | 'cancelled' | 'unavailable'

export type RestoreOutcome = PurchaseOutcome | 'not_owned'

export type Ownership = 'owned' | 'pending' | 'not_owned'

/** The store's one-time Premium product. No method rejects. */
export interface Billing {
  getProduct(): Promise<ProductResult>
  buy(): Promise<PurchaseOutcome>
  /** May ask the user to sign in. */
  restore(): Promise<RestoreOutcome>
  /** Asks without any prompt. `not_owned` is the store's definite answer. */
  getOwnership(): Promise<Ownership | 'unavailable'>
  /** Contacts the store, and reports approved purchases and refunds. */
  subscribeToOwnership(listener: (ownership: Ownership) => void): () => void
}
