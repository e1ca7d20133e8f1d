import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { importAndClean } from '../../../test/support/app'
import { addCleanup } from '../../../test/support/cleanups'
import { pressRadio } from '../../../test/support/recordingScreen'
import { pressButton } from '../../../test/support/screens'
import {
  PHONE_WINDOW,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp'
import {
  createSegments,
  launchWithSpeechModel,
  parseSrt,
  readSharedText,
  transcribeRecording,
} from '../../../test/support/transcription'

const LINES = {
  original: [
    'They moved the trans top.',
    'The café stayed open.',
    'The red went up at the cafe.',
  ],
  cleaned: [
    'They moved the tram stop.',
    'The café stayed open.',
    'The rent went up at the cafe.',
  ],
}

async function openTranscripts(
  versions: TranscriptVersion[],
  window = PHONE_WINDOW
) {
  const { app, services } = await launchWithSpeechModel()
  const recordingId = await importAndClean(app, { durationSec: 13 })
  const setLines = (lines: string[]) => {
    services.transcriber.recognizeChunk = () => createSegments(lines, 1000)
  }
  for (const version of versions) {
    setLines(LINES[version])
    await transcribeRecording(app, recordingId, version)
  }
  const navigation = await renderApp(app, { window })
  await navigation.openRecording(recordingId)
  await screen.findByText(/→/)
  return { app, services, recordingId, setLines }
}

function getPlayerState({ app }: Awaited<ReturnType<typeof openTranscripts>>) {
  return app.player.store.getState()
}

test('acceptance 7: the switch shows the transcript of each version', async () => {
  const { setLines } = await openTranscripts([])
  await pressRadio('Original')
  setLines(LINES.original)
  await pressButton('Transcribe')
  await screen.findByText('Transcribe Cleaned too')
  setLines(LINES.cleaned)
  await pressButton('Transcribe Cleaned too')
  await screen.findByText('2 differences')
  expect(screen.getByText(LINES.original[0])).toBeOnTheScreen()

  await pressRadio('Cleaned')

  expect(screen.getByText(LINES.cleaned[0])).toBeOnTheScreen()
  expect(screen.queryByText(LINES.original[0])).toBeNull()
})

test('Removed disables the panel', async () => {
  await openTranscripts(['cleaned'])

  await pressRadio('Removed')

  expect(screen.getByText(/Removed audio has no transcript/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Copy transcript' })).toBeDisabled()
  expect(
    screen.getByRole('button', { name: 'Export transcript' })
  ).toBeDisabled()
})

test('tapping a segment seeks to it and highlights it', async () => {
  const context = await openTranscripts(['cleaned'])

  await pressButton(/stayed open/)

  expect(getPlayerState(context).positionSec).toBe(5)
  expect(screen.getByRole('button', { name: /stayed open/ })).toBeSelected()
})

test('scrolling during playback offers a way back', async () => {
  await openTranscripts(['cleaned'])
  await pressButton('Play')

  fireEvent(screen.getByTestId('transcript-list'), 'scrollBeginDrag')
  await pressButton('Back to playback')

  expect(screen.queryByText('Back to playback')).toBeNull()
})

test('stepping to a difference plays from just before it', async () => {
  const context = await openTranscripts(['original', 'cleaned'])
  await pressButton('2 differences')

  await pressButton('Next difference')

  expect(screen.getByText('Difference 2 of 2')).toBeOnTheScreen()
  expect(getPlayerState(context).isPlaying).toBe(true)
  expect(getPlayerState(context).positionSec).toBeCloseTo(7.9, 1)
})

test('playback stops after the difference', async () => {
  const context = await openTranscripts(['original', 'cleaned'])
  await pressButton('2 differences')

  await act(async () => context.app.player.store.setState({ positionSec: 8 }))

  expect(getPlayerState(context).isPlaying).toBe(false)
})

test('either side of a difference can be played', async () => {
  const context = await openTranscripts(['original', 'cleaned'])
  await pressButton('2 differences')

  await pressButton('Play Original: trans top')

  expect(getPlayerState(context).audioVersion).toBe('original')
})

test('screen readers are told which words differ', async () => {
  await openTranscripts(['original', 'cleaned'])

  expect(
    await screen.findByRole('button', { name: /Differs: tram stop$/ })
  ).toBeOnTheScreen()
})

test('search ignores accents, and stepping wraps around', async () => {
  await openTranscripts(['cleaned'])
  await pressButton('Search the transcript')
  fireEvent.changeText(screen.getByRole('searchbox'), 'CAFE')
  await screen.findByText('1 of 2')

  await pressButton('Previous match')

  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
})

test("Android's Back closes the search instead of the recording", async () => {
  await openTranscripts(['cleaned'])
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  addCleanup(() => platform.restore())
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  await pressButton('Search the transcript')
  const [, handleBack] = addEventListener.mock.lastCall

  await act(async () => expect(handleBack()).toBe(true))

  expect(screen.queryByRole('searchbox')).toBeNull()
})

test('a wide panel shows both transcripts', async () => {
  await openTranscripts(['original', 'cleaned'], TABLET_WINDOW)

  fireEvent(screen.getByTestId('transcript-panel'), 'layout', {
    nativeEvent: { layout: { width: 800 } },
  })

  expect(await screen.findByText(LINES.original[0])).toBeOnTheScreen()
  expect(screen.getByText(LINES.cleaned[0])).toBeOnTheScreen()
})

test('Copy puts the text on the clipboard, and says so', async () => {
  const { services } = await openTranscripts(['cleaned'])

  await pressButton('Copy transcript')

  expect(services.clipboard.text).toBe(LINES.cleaned.join('\n'))
  expect(screen.getByText('Transcript copied')).toBeOnTheScreen()
})

test('the export sheet shares the selected version as SRT', async () => {
  const { services } = await openTranscripts(['original', 'cleaned'])
  await pressButton('Export transcript')
  await pressRadio(/SRT/)

  await pressButton('Export SRT')

  await waitFor(() => expect(screen.queryByText('Export SRT')).toBeNull())
  expect(parseSrt(readSharedText(services)).map(({ text }) => text)).toEqual(
    LINES.cleaned
  )
})

test('a Cleaned transcript of an earlier setting says so until it is made again', async () => {
  const { app, recordingId, setLines } = await openTranscripts(['cleaned'])
  await act(() => app.cleaner.setStrength(recordingId, 'max'))
  expect(screen.getByText(/earlier cleanup setting/)).toBeOnTheScreen()
  setLines(['Made again.'])

  fireEvent.press(
    screen.getAllByRole('button', { name: 'Transcribe again' })[0]
  )

  await screen.findByText('Made again.')
  expect(screen.queryByText(/earlier cleanup setting/)).toBeNull()
})

test('the other version is not transcribed in another language without asking', async () => {
  const { app, services } = await openTranscripts(['cleaned'])
  services.speechModelProvider.installedLanguages.push('fr-FR')
  await act(() => app.transcription.setup.selectLanguage('fr-FR'))

  await pressButton('Transcribe Original too')

  expect(await screen.findByText('Ready to transcribe')).toBeOnTheScreen()
})

test('Cancel returns to the Transcribe button', async () => {
  const { services } = await openTranscripts([])
  services.transcriber.delayMs = Infinity
  await pressButton('Transcribe')

  await pressButton('Cancel transcription')

  expect(
    await screen.findByRole('button', { name: 'Transcribe' })
  ).toBeOnTheScreen()
})

test('a failed transcription can be retried', async () => {
  const { services, setLines } = await openTranscripts([])
  services.transcriber.errorCode = 'recognition_failed'
  await pressButton('Transcribe')
  await screen.findByText('Cleaned transcript stopped')
  services.transcriber.errorCode = null
  setLines(LINES.cleaned)

  await pressButton('Retry')

  expect(await screen.findByText('Transcribe Original too')).toBeOnTheScreen()
})

test('a transcript without speech says so', async () => {
  const { setLines } = await openTranscripts([])
  setLines([])

  await pressButton('Transcribe')

  expect(await screen.findByText(/No speech was found/)).toBeOnTheScreen()
})
