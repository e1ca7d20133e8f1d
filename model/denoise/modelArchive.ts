import { createHash } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { Parser } from 'tar'
import { writeFileAtomically } from '../writeFileAtomically'

/** DeepFilterNet3 by H. Schröter et al., MIT or Apache-2.0. */
export const ARCHIVE_URL =
  'https://github.com/Rikorose/DeepFilterNet/raw/978576aa8400552a4ce9730838c635aa30db5e61/models/DeepFilterNet3_onnx.tar.gz'
const ARCHIVE_SHA256 =
  'c94d91f70911001c946e0fabb4aa9adc37045f45a03b56008cb0c8244cb63616'
const CACHE_PATH = join(process.cwd(), 'model', '.cache', basename(ARCHIVE_URL))
const CONNECTION_TIMEOUT_MS = 5000

/** The serialized graphs of the archive. */
export type PublishedGraphs = Record<'enc' | 'erb_dec' | 'df_dec', Uint8Array>

/** The archive is not on this machine and could not be downloaded. */
export class ArchiveUnavailableError extends Error {
  constructor(reason: string) {
    super(
      `The model archive could not be downloaded (${reason}). ` +
        `Connect to the internet, or set DENOISE_MODEL_ARCHIVE to a copy of ${ARCHIVE_URL}`
    )
  }
}

function verifyArchive(archive: Buffer, source: string): Buffer {
  const sha256 = createHash('sha256').update(archive).digest('hex')
  if (sha256 !== ARCHIVE_SHA256) {
    throw new Error(
      `${source}: expected SHA-256 ${ARCHIVE_SHA256}, got ${sha256}`
    )
  }
  return archive
}

async function downloadArchive(): Promise<Buffer> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), CONNECTION_TIMEOUT_MS)
  try {
    const response = await fetch(ARCHIVE_URL, { signal: controller.signal })
    clearTimeout(timer)
    if (!response.ok) throw new Error(`HTTP status ${response.status}`)
    return verifyArchive(Buffer.from(await response.arrayBuffer()), ARCHIVE_URL)
  } catch (error) {
    throw new ArchiveUnavailableError(String(error))
  } finally {
    clearTimeout(timer)
  }
}

/** Reads `localPath` or the cache, which it fills by download when empty. */
async function readArchive(localPath: string | undefined): Promise<Buffer> {
  if (!localPath && !existsSync(CACHE_PATH)) {
    writeFileAtomically(CACHE_PATH, await downloadArchive())
  }
  const path = localPath || CACHE_PATH
  return verifyArchive(readFileSync(path), path)
}

export async function readPublishedGraphs(
  localPath = process.env.DENOISE_MODEL_ARCHIVE
): Promise<PublishedGraphs> {
  const archive = await readArchive(localPath)
  const files: Record<string, Promise<Buffer>> = {}
  await new Promise((resolve, reject) => {
    new Parser({
      onReadEntry: (entry) => (files[basename(entry.path)] = entry.concat()),
    })
      .on('end', resolve)
      .on('error', reject)
      .end(archive)
  })
  return {
    enc: await files['enc.onnx'],
    erb_dec: await files['erb_dec.onnx'],
    df_dec: await files['df_dec.onnx'],
  }
}
