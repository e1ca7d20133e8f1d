import { useState, type ReactElement } from 'react'
import scripts from '../../samples/scripts.json'
import { DEVICES, type DeviceName } from '../devices'
import type { Preview } from '../preview'
import { FakeControls } from './FakeControls'
import { SelectField } from './fields'

const DEVICE_NAMES = Object.keys(DEVICES) as DeviceName[]

/** Matches the breakpoint of panel.css. */
const isNarrowWindow = matchMedia('(max-width: 780px)').matches

/** Shows the app in a frame of a device's size, beside the panel. */
export function PreviewPage(): ReactElement {
  const [deviceName, setDeviceName] = useState<DeviceName>('iphone')
  const [language, setLanguage] = useState('en-US')
  const [preview, setPreview] = useState<Preview>()
  const { width, height } = DEVICES[deviceName]
  const source = `/app.html?device=${deviceName}&language=${language}`

  return (
    <>
      <iframe
        title="Stillvoice"
        src={source}
        width={width}
        height={height}
        onLoad={({ currentTarget }) =>
          setPreview(currentTarget.contentWindow?.preview)
        }
      />
      <details open={!isNarrowWindow}>
        <summary>Preview panel</summary>
        <p>
          Decoding, cleaning, playback and export are real. The store, the
          speech model and its transcripts, the network state, haptics and the
          device are fakes.
        </p>
        {preview?.stores.services.inferenceRuntime.hasNeuralModel === false && (
          <p>
            The neural model is not built, so cleaning uses the spectral method.
            Set DENOISE_MODEL_ARCHIVE or go online, then restart.
          </p>
        )}
        <h2>Add a sample</h2>
        {scripts.map(({ title }) => (
          <button
            key={title}
            disabled={!preview}
            onClick={() => preview?.shareSample(title)}
          >
            {title}
          </button>
        ))}
        <h2>Fakes</h2>
        <SelectField
          label="Device"
          options={DEVICE_NAMES}
          getOptionLabel={(name) => DEVICES[name].label}
          onChange={setDeviceName}
        />
        <SelectField
          label="Language"
          options={['en-US', 'fr-FR']}
          onChange={setLanguage}
        />
        {preview && <FakeControls key={source} preview={preview} />}
      </details>
    </>
  )
}
