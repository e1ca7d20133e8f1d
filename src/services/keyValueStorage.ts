/** The subset of async-storage that the app uses. Each write is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>
  getItem(key: string): Promise<string | null>
  getMany(keys: string[]): Promise<Record<string, string | null>>
  setItem(key: string, value: string): Promise<void>
  removeMany(keys: string[]): Promise<void>
}
