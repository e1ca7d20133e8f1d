import fc from 'fast-check'
import type { AppStores } from '@/features/appStores'
import {
  getRecording,
  importSpeech,
  launchApp,
  relaunchApp,
  waitForJobs,
} from '../support/app'
import { readFreeUsed } from '../support/cleaning'
import { listDataFiles } from '../support/storage'

const ACTIONS: Record<
  string,
  (app: AppStores, id: string) => Promise<unknown>
> = {
  clean: (app, id) => app.cleaner.startCleaning(id),
  cancel: (app, id) => app.cleaner.cancelCleaning(id),
  open: (app, id) => app.recordingActions.prepareRecording(id),
  // Refused while a job runs.
  freeUpSpace: (app, id) =>
    app.recordingActions.freeUpSpace(id).catch(() => undefined),
  setStrength: (app, id) => app.cleaner.setStrength(id, 'light'),
  waitForJobs,
}

test('any sequence of actions leaves status, files and count in agreement', async () => {
  const actionNames = fc.constantFrom('relaunch', ...Object.keys(ACTIONS))
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionNames, { minLength: 4, maxLength: 10 }),
      async (names) => {
        let app = await launchApp()
        const id = await importSpeech(app, { durationSec: 1 })
        for (const name of names) {
          if (name === 'relaunch') app = await relaunchApp(app)
          else await ACTIONS[name](app, id)
        }
        await waitForJobs(app)

        const { status, countedAgainstFree } = getRecording(app, id)
        const expectedFileCounts = {
          imported: 1,
          ready_to_clean: 3,
          cleaned: 5,
        }
        expect(expectedFileCounts).toHaveProperty(
          status,
          listDataFiles(app.services).length
        )
        expect(readFreeUsed(app)).toBe(Number(countedAgainstFree))
      }
    ),
    { seed: 1, numRuns: 40 }
  )
})
