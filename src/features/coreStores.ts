import type { Services } from '@/services/services'
import { createJobRunner, type JobRunner } from './jobs/jobRunner'
import { createPremium, type Premium } from './premium/premium'
import { createLibrary, type Library } from './recordings/library'
import { createPreferences, type Preferences } from './settings/preferences'
import type { PersistedStore } from './storage/persistedStore'

/** What every feature is built on. */
export interface CoreStores {
  services: Services
  library: Library
  jobs: JobRunner
  premium: Premium
  preferences: PersistedStore<Preferences>
}

export function createCoreStores(services: Services): CoreStores {
  return {
    services,
    library: createLibrary(services),
    jobs: createJobRunner(services),
    premium: createPremium(services),
    preferences: createPreferences(services.keyValueStorage),
  }
}
