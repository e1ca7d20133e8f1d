import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Throws when it fails. `temporaryDirectory` is deleted after the last check. */
export type Check = (temporaryDirectory: string) => void

/** Returns the command's stdout, or throws with all its output. */
export function runCommand(command: string, args: string[], cwd = '.'): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
  })
  if (error) throw new Error(`cannot run ${command}: ${error.message}`)
  if (status !== 0) {
    throw new Error(`${command} exited with ${status}\n${stdout}${stderr}`)
  }
  return stdout
}

export function assertEmpty(items: string[], description: string): void {
  if (items.length > 0) throw new Error([description, ...items].join('\n  '))
}

/** Runs every check, and sets the exit code to 1 if any fails. */
export function runChecks(checks: Record<string, Check>): void {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stillvoice-check-'))
  for (const [name, check] of Object.entries(checks)) {
    try {
      check(temporaryDirectory)
      console.log(`ok      ${name}`)
    } catch (error) {
      console.error(`FAILED  ${name}: ${(error as Error).message}`)
      process.exitCode = 1
    }
  }
  rmSync(temporaryDirectory, { recursive: true })
}
