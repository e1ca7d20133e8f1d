import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|model|bench)/|^node:',
  message: 'App code must not import tooling.',
}
const nativeImports = {
  regex:
    '^(@/platform/|@dr\\.pogodin/|@react-native-(async-storage|clipboard|community|documents)/|onnxruntime-(react-native|node|web)|react-native-(audio-api|bootsplash|device-info|haptic-feedback|localize|nitro-modules|share)|@stillvoice/)',
  message: 'Only src/platform imports native I/O libraries.',
}
const uiImports = {
  regex: '^(react-native$|@/(screens|components|navigation|theme)(/|$))',
  message: 'Logic must run in Node, without the UI.',
}
const featureImports = {
  regex: '^@/features/',
  message: 'Imports point from features to this directory, not back.',
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'modules/*/nitrogen', 'vendor']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'throwIfAborted' },
          { object: 'signal', property: 'reason' },
          { object: 'AbortSignal', property: 'any' },
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((entry) => ({ ...entry, message: 'The phone lacks this API.' })),
      ],
    },
  },
  restrictImports(['src/**'], [toolingImports, nativeImports]),
  restrictImports(
    ['src/features/**'],
    [toolingImports, nativeImports, uiImports]
  ),
  restrictImports(
    ['src/audio/**', 'src/services/**'],
    [toolingImports, nativeImports, uiImports, featureImports]
  ),
  restrictImports(['src/platform/**'], [toolingImports, featureImports])
)
