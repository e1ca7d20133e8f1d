import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { name as appName } from './app.json'
import { App } from './src/App'
import { createAppStores } from './src/features/appStores'
import { createPlatformServices } from './src/platform/platformServices'

// The stores outlive the root view, which the OS may destroy and create again.
const stores = createAppStores(createPlatformServices())

function Root() {
  return createElement(SafeAreaProvider, null, createElement(App, { stores }))
}

AppRegistry.registerComponent(appName, () => Root)
