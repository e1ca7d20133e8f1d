import { ExportTranscriptScreen } from '@/screens/exportTranscript/ExportTranscriptScreen'
import { LanguageScreen } from '@/screens/language/LanguageScreen'
import { SpeechModelScreen } from '@/screens/speechModel/SpeechModelScreen'
import { OVERLAY_OPTIONS } from './screenOptions'

export const transcriptScreens = {
  SpeechModel: { screen: SpeechModelScreen, options: OVERLAY_OPTIONS },
  ExportTranscript: {
    screen: ExportTranscriptScreen,
    options: OVERLAY_OPTIONS,
  },
  Language: { screen: LanguageScreen, options: OVERLAY_OPTIONS },
}
