import { common } from './common'
import { errors } from './errors'
import { exportAudio } from './exportAudio'
import { importAudio } from './importAudio'
import { library } from './library'
import { paywall } from './paywall'
import { recording } from './recording'
import { settings } from './settings'
import { transcript } from './transcript'

export const fr = {
  common,
  errors,
  exportAudio,
  importAudio,
  library,
  paywall,
  recording,
  settings,
  transcript,
}
