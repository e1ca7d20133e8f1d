import 'react-native-gesture-handler/jestSetup'
import '@shopify/flash-list/jestSetup'
import { View } from 'react-native'

// The preset's views never answer a measurement, and menus wait for one.
View.prototype.measureInWindow = (callback) => callback(16, 100, 44, 44)
