import { transformAsync } from '@babel/core'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { defineConfig, type Plugin } from 'vite'

const projectDirectory = join(import.meta.dirname, '..')
const graphDirectory = join(projectDirectory, 'model/output')

// The `.web` files belong to libraries; the app has none.
const extensions = ['.web', ''].flatMap((platform) =>
  ['.mjs', '.js', '.ts', '.tsx', '.json'].map((type) => platform + type)
)
const alias = {
  '@': join(projectDirectory, 'src'),
  'react-native': 'react-native-web',
}
const define = { __DEV__: 'true', global: 'globalThis' }

const WORKLET_PATTERN =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"/]/

/** Compiles Reanimated worklets, as babel.config.js does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isCandidate =
      /\.(tsx?|js)$/.test(filename) &&
      !filename.includes('/.vite/') &&
      WORKLET_PATTERN.test(source)
    if (!isCandidate) return null
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
    })
    return { code: result?.code ?? source, map: result?.map }
  },
}

export default defineConfig({
  root: join(import.meta.dirname, 'preview'),
  cacheDir: join(projectDirectory, 'node_modules/.vite'),
  publicDir: graphDirectory,
  plugins: [workletsPlugin],
  resolve: { alias, extensions },
  define: {
    ...define,
    HAS_NEURAL_MODEL: existsSync(join(graphDirectory, 'neural.onnx')),
  },
  optimizeDeps: {
    // Vite finds a worker's imports late, and then reloads the page in mid-job.
    include: ['onnxruntime-web/wasm', 'comlink'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
  server: { fs: { allow: [projectDirectory] } },
})
