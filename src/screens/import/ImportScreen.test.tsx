import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { truncateSync } from 'node:fs'
import { AccessibilityInfo } from 'react-native'
import { AppError } from '@/services/errors'
import { createExternalFile } from '../../../dev/node/externalFile'
import { importSpeech, setFreeUsed } from '../../../test/support/app'
import { readFreeUsed } from '../../../test/support/cleaning'
import { renderApp } from '../../../test/support/renderApp'
import {
  findRow,
  launchWithServices,
  layOutMenu,
  pickFiles,
  pressButton,
} from '../../../test/support/screens'
import {
  encodeWav,
  writeSpeechFile,
  writeTemporaryFile,
} from '../../../test/support/signals'
import { listDataFiles } from '../../../test/support/storage'

async function renderLibrary({ freeUsed = 0 } = {}) {
  const { app, services } = await launchWithServices()
  await setFreeUsed(app, freeUsed)
  return { app, services, ...(await renderApp(app)) }
}

/** Writes a sparse WAV file of `durationSec` of silence. */
function writeLongFile(durationSec: number) {
  const dataBytes = 2 * 8000 * durationSec
  const header = encodeWav([new Float32Array(0)], 8000)
  header.writeUInt32LE(36 + dataBytes, 4)
  header.writeUInt32LE(dataBytes, 40)
  const path = writeTemporaryFile('Hearing.wav', header)
  truncateSync(path, header.length + dataBytes)
  return path
}

function writeEmptyFile() {
  return writeTemporaryFile('Empty.wav', '')
}

test('a 3 h 05 min file is rejected, and no recording is created', async () => {
  const { app, services } = await renderLibrary()

  await pickFiles(services, writeLongFile(11_100))

  expect(await screen.findByText(/over the 3-hour limit/)).toBeOnTheScreen()
  expect(app.library.store.getState().recordingIds).toEqual([])
})

test('a studio-quiet file is already clean, with no cleaned file or count', async () => {
  const { app, services } = await renderLibrary()

  await pickFiles(services, writeSpeechFile({ noiseDbfs: -75 }))

  expect(
    await screen.findByText(
      /This recording is already clean; nothing was changed\./
    )
  ).toBeOnTheScreen()
  expect(listDataFiles(services).join()).not.toMatch(/spectral|neural/)
  expect(readFreeUsed(app)).toBe(0)
})

test('cleaning a noisy memo counts it, and enables Cleaned and Removed', async () => {
  const { services } = await renderLibrary({ freeUsed: 2 })
  await pickFiles(services, writeSpeechFile())

  await pressButton('Clean')

  await screen.findByRole('radio', { name: 'Cleaned', disabled: false })
  expect(screen.getByRole('radio', { name: 'Removed' })).toBeEnabled()
  await pressButton('Back')
  expect(await screen.findByText('3 of 10 free used')).toBeOnTheScreen()
  expect(await findRow('Memo')).toHaveAccessibleName(/Cleaned$/)
})

test('a noisy file shows its noise floor and what cleaning costs', async () => {
  const { services } = await renderLibrary({ freeUsed: 2 })

  await pickFiles(services, writeSpeechFile({ noiseDbfs: -35 }))

  expect(
    await screen.findByLabelText(/^Background noise, −3[56] dBFS, Noisy/)
  ).toBeOnTheScreen()
  expect(
    screen.getByText('Uses 1 of your 8 remaining free recordings')
  ).toBeOnTheScreen()
})

test('the verdict is announced', async () => {
  const { services } = await renderLibrary()
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  await pickFiles(services, writeSpeechFile())

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/dB above the noise/)
    )
  )
})

test('a quiet voice is explained, and can be cleaned anyway', async () => {
  const { services } = await renderLibrary()
  await pickFiles(
    services,
    writeSpeechFile({ speechDbfs: -55, noiseDbfs: -66 })
  )
  await screen.findByText(/the voice is very quiet too/)

  await pressButton('Clean anyway')

  expect(
    await screen.findByRole('radio', { name: 'Cleaned', disabled: false })
  ).toBeOnTheScreen()
})

test('a silent file has its own message', async () => {
  const { services } = await renderLibrary()

  await pickFiles(services, writeLongFile(5))

  expect(await screen.findByText(/This recording is silent/)).toBeOnTheScreen()
})

test('without enough storage, Clean names the shortfall', async () => {
  const { services } = await renderLibrary()
  await pickFiles(services, writeSpeechFile())
  await screen.findByRole('button', { name: 'Clean' })
  services.fileStorage.getFreeBytes = async () => 0

  await pressButton('Clean')

  expect(
    await screen.findByText(
      /^Not enough storage to clean this recording\. Free up 100.MB/
    )
  ).toBeOnTheScreen()
})

test('after a rejection, another file replaces it in the sheet', async () => {
  const { services } = await renderLibrary()
  await pickFiles(services, writeEmptyFile())
  await screen.findByText(/This file is empty/)
  services.filePicker.nextFiles = [createExternalFile(writeSpeechFile())]

  await pressButton('Choose another file')

  expect(await screen.findByRole('button', { name: 'Clean' })).toBeOnTheScreen()
})

test('Cancel during the copy closes the sheet and imports nothing', async () => {
  const { services } = await renderLibrary()
  services.fileStorage.copyFile = (_source, _target, { signal }) =>
    new Promise((_, reject) =>
      signal.addEventListener('abort', () =>
        reject(new AppError('cancelled', 'copy aborted'))
      )
    )
  const copyFile = jest.spyOn(services.fileStorage, 'copyFile')
  await pickFiles(services, writeSpeechFile())
  await waitFor(() => expect(copyFile).toHaveBeenCalled())

  await pressButton('Cancel')

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen()
})

test('a picker failure is shown', async () => {
  const { services } = await renderLibrary()
  services.filePicker.pickAudioFiles = () =>
    Promise.reject(new Error('provider failed'))

  await pressButton('Import')

  expect(
    await screen.findByText(/The file couldn’t be opened/)
  ).toBeOnTheScreen()
})

test('a shared file opens the sheet over any screen', async () => {
  const { services, navigate } = await renderLibrary()
  await navigate('Settings')

  act(() =>
    services.incomingFiles.sendFiles([createExternalFile(writeSpeechFile())])
  )

  expect(await screen.findByRole('button', { name: 'Clean' })).toBeOnTheScreen()
})

test('a shared file closes an open menu', async () => {
  const { app, services } = await launchWithServices()
  await importSpeech(app)
  await renderApp(app)
  fireEvent(await findRow('Memo'), 'longPress')
  await layOutMenu()

  act(() =>
    services.incomingFiles.sendFiles([createExternalFile(writeSpeechFile())])
  )

  await waitFor(() =>
    expect(
      screen.queryAllByRole('menuitem', { includeHiddenElements: true })
    ).toHaveLength(0)
  )
})

test('a file shared before the first render opens the sheet', async () => {
  const { app, services } = await launchWithServices()
  services.incomingFiles.sendFiles([createExternalFile(writeSpeechFile())])

  await renderApp(app)

  expect(await screen.findByRole('button', { name: 'Clean' })).toBeOnTheScreen()
})

test('a closed sheet opens again with only the next file', async () => {
  const { services } = await renderLibrary()
  await pickFiles(services, writeSpeechFile({ name: 'First.wav' }))
  await screen.findByRole('button', { name: 'Clean' })
  await pressButton('Close')

  await pickFiles(services, writeSpeechFile({ name: 'Second.wav' }))

  expect(
    await screen.findByRole('heading', { name: 'Second' })
  ).toBeOnTheScreen()
})

describe('several files', () => {
  test('a rejected one names its cause beside the others', async () => {
    const { services } = await renderLibrary()

    await pickFiles(services, writeSpeechFile(), writeEmptyFile())

    expect(await screen.findByText('Noisy')).toBeOnTheScreen()
    expect(screen.getByText(/This file is empty/)).toBeOnTheScreen()
  })

  test('one press cleans the noisy ones only', async () => {
    const { services } = await renderLibrary()
    await pickFiles(
      services,
      writeSpeechFile({ name: 'Studio.wav', noiseDbfs: -75 }),
      writeSpeechFile({ name: 'Street.wav' }),
      writeSpeechFile({ name: 'Café.wav' })
    )
    await screen.findByText('Clean already')

    await pressButton('Clean 2 noisy recordings')

    expect(await screen.findByText('2 of 10 free used')).toBeOnTheScreen()
  })
})
