import { defineConfig } from '@playwright/test'
import { execFileSync } from 'node:child_process'

const PORT = 5173

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()

export default defineConfig({
  outputDir: '../test-results',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: {
      executablePath,
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'timings', testMatch: '*.timings.ts', timeout: 3_600_000 },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
})
