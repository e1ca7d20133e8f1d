import type { ReactElement } from 'react'
import { FREE_RECORDING_LIMIT } from '@/features/premium/entitlement'
import { DOWNLOAD_OUTCOMES } from '../../fakes/speechModelProvider'
import type { Preview } from '../preview'
import { CheckboxField, SelectField } from './fields'

const UNCHANGED = 'unchanged'

const FREE_COUNTS = Array.from(
  { length: FREE_RECORDING_LIMIT + 1 },
  (_, count) => String(count)
)

/** Less than the margin that every storage check requires. */
const LOW_FREE_BYTES = 20_000_000

export function FakeControls({ preview }: { preview: Preview }): ReactElement {
  const { billing, speechModelProvider, networkState, appLifecycle } =
    preview.fakes
  return (
    <>
      <SelectField
        label="Store outcome"
        options={['ok', 'pending', 'cancelled', 'unavailable']}
        onChange={(outcome) => Object.assign(billing, { outcome })}
      />
      <SelectField
        label="Speech model"
        options={DOWNLOAD_OUTCOMES}
        onChange={(downloadOutcome) =>
          Object.assign(speechModelProvider, { downloadOutcome })
        }
      />
      <SelectField
        label="Free count"
        options={[UNCHANGED, ...FREE_COUNTS]}
        onChange={(count) => {
          if (count !== UNCHANGED) void preview.setFreeUsed(Number(count))
        }}
      />
      <CheckboxField
        label="Offline"
        onChange={(isOffline) =>
          Object.assign(networkState, { isOnline: !isOffline })
        }
      />
      <CheckboxField
        label="In the background"
        onChange={(isInBackground) =>
          appLifecycle.setInForeground(!isInBackground)
        }
      />
      <CheckboxField
        label="Storage almost full"
        onChange={(isFull) =>
          Object.assign(preview, { freeBytes: isFull ? LOW_FREE_BYTES : null })
        }
      />
    </>
  )
}
