/** The preview's entry point. `?device=` and `?language=` choose its settings. */
import { createRoot } from 'react-dom/client'
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context'
import { App } from '@/App'
import { DEVICES, type DeviceName } from './devices'
import { createPreview } from './preview'

const parameters = new URLSearchParams(location.search)
const device = DEVICES[(parameters.get('device') ?? 'iphone') as DeviceName]
const { width, height, insets } = device

window.preview = createPreview(device.type, [
  parameters.get('language') ?? navigator.language,
])

createRoot(document.getElementById('root')!).render(
  <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
    <SafeAreaInsetsContext value={insets}>
      <App stores={window.preview.stores} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>
)
