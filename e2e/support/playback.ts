import type { Page } from '@playwright/test'
import { join } from 'node:path'
import { encodeWav } from '../../test/support/signals'
import { expect } from './preview'

declare global {
  interface Window {
    /** The first channel of everything that reached the speakers. */
    playedSamples: number[]
  }
}

/** Taps each audio context's destination. Call it before `openApp`. */
export function recordPlayedSamples(page: Page) {
  return page.addInitScript(() => {
    const tapSource = `registerProcessor('tap', class extends AudioWorkletProcessor {
      process([[samples]]) {
        if (samples) this.port.postMessage(samples)
        return true
      }
    })`
    const { connect } = AudioNode.prototype
    window.playedSamples = []

    async function connectTap(node: AudioNode) {
      const blob = new Blob([tapSource], { type: 'text/javascript' })
      await node.context.audioWorklet.addModule(URL.createObjectURL(blob))
      const tap = new AudioWorkletNode(node.context, 'tap')
      tap.port.onmessage = ({ data }) => window.playedSamples.push(...data)
      connect.call(node, tap)
    }

    AudioNode.prototype.connect = function (destination, ...indices) {
      if (destination instanceof AudioDestinationNode) void connectTap(this)
      return connect.call(this, destination, ...indices)
    }
  })
}

/** Waits for the next `frameCount` frames to play, and returns them. */
export async function capturePlayedSamples(page: Page, frameCount: number) {
  await page.evaluate(() => (window.playedSamples = []))
  await page.waitForFunction(
    (count) => window.playedSamples.length >= count,
    frameCount
  )
  return page.evaluate(
    (count) => window.playedSamples.slice(0, count),
    frameCount
  )
}

/** Reads the first channel of a version of the open recording from storage. */
export function readStoredSamples(
  page: Page,
  audioVersion: string,
  range: { startFrame: number; frameCount: number }
) {
  return page.evaluate(
    async ({ sourceUrl, audioVersion, range }) => {
      const [{ readAudioFrames }, { getRecordingAudio }] = await Promise.all([
        import(`${sourceUrl}/audio/readAudioFrames.ts`),
        import(`${sourceUrl}/features/recordings/recordingFiles.ts`),
      ])
      const { services, library, player } = window.preview.stores
      const recording = library.getRecording(
        player.store.getState().recordingId
      )
      const audio = getRecordingAudio(services.fileStorage, recording)
      const [samples] = await readAudioFrames(
        services,
        audio,
        audioVersion,
        range
      )
      return Array.from<number>(samples)
    },
    { sourceUrl: `/@fs${join(__dirname, '../../src')}`, audioVersion, range }
  )
}

export function getPositionSec(page: Page) {
  return page.evaluate(
    () => window.preview.stores.player.store.getState().positionSec
  )
}

export function seekTo(page: Page, positionSec: number) {
  return page.evaluate(
    (seconds) => window.preview.stores.player.seekTo(seconds),
    positionSec
  )
}

/** Imports mono `samples` through the picker, and returns to the library. */
export async function addWavFile(
  page: Page,
  title: string,
  samples: Float32Array,
  sampleRate: number
) {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Import' }).first().click()
  await (
    await fileChooser
  ).setFiles({
    name: `${title}.wav`,
    mimeType: 'audio/wav',
    buffer: encodeWav([samples], sampleRate),
  })
  await expect(
    page.getByText('Background noise', { exact: true })
  ).toBeVisible()
  await page.getByRole('button', { name: 'Close' }).last().click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

export async function openRecording(page: Page, title: string) {
  await page.getByText(title).first().click()
  await waitForWaveform(page)
}

/** The unplayed bars are transparent until the levels have been read. */
export function waitForWaveform(page: Page) {
  const bars = page.getByRole('slider').locator('path[stroke-opacity="0.5"]')
  return expect(bars).toBeAttached()
}

/** Moves the mouse to `fraction` of the waveform's width. */
export async function moveOverWaveform(page: Page, fraction: number) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox()
  await page.mouse.move(x + fraction * width, y + height / 2, { steps: 5 })
}
