/** Writes the preview's samples and scripts.json. Needs FFmpeg with flite. */
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { INTERVIEW, LECTURE, MEMO, PODCAST, type Line } from './dialogues'

const SAMPLE_RATE = 48_000
const BYTES_PER_MS = (4 * SAMPLE_RATE) / 1000
const PAUSE_MS = 900
const RAW_FORMAT = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '1']

interface Sample {
  fileName: string
  title: string
  lines: Line[]
  channelCount: number
  /** FFmpeg filters for the speech, and a filter graph that yields the noise. */
  speechFilter: string
  noiseSource: string
}

const SAMPLES: Sample[] = [
  {
    fileName: 'interview.m4a',
    title: 'Market street interview',
    lines: INTERVIEW,
    channelCount: 2,
    speechFilter: 'volume=1.2',
    noiseSource:
      'anoisesrc=c=pink:a=0.2:seed=1[left];anoisesrc=c=pink:a=0.2:seed=2[right];[left][right]amerge,lowpass=5000,tremolo=f=0.13:d=0.35',
  },
  {
    fileName: 'memo.m4a',
    title: 'Café notes',
    lines: MEMO,
    channelCount: 1,
    speechFilter: 'volume=0.7',
    noiseSource:
      'anoisesrc=c=pink:a=0.14:seed=3,lowpass=7000,tremolo=f=0.7:d=0.2',
  },
  {
    fileName: 'lecture.m4a',
    title: 'Thermodynamics, week 6',
    lines: LECTURE,
    channelCount: 1,
    speechFilter: 'aecho=1:1:23|47|83|131:0.4|0.3|0.2|0.1,volume=0.025',
    noiseSource:
      'anoisesrc=c=pink:a=0.0035:seed=4[fan];sine=f=100:r=48000,volume=0.004[hum];[fan][hum]amix=normalize=0',
  },
  {
    fileName: 'podcast.m4a',
    title: 'Podcast intro',
    lines: PODCAST,
    channelCount: 1,
    speechFilter: 'anull',
    noiseSource: 'anoisesrc=c=pink:a=0.0012:seed=5',
  },
]

function runFfmpeg(options: string[], input?: Buffer): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...options], {
    input,
    maxBuffer: Infinity,
  })
}

function synthesizeLine({ voice, text }: Line): Buffer {
  // A typographic apostrophe is unknown to flite; a plain one needs escaping.
  const source = `flite=voice=${voice}:text='${text.replaceAll('’', '')}'`
  return runFfmpeg(['-f', 'lavfi', '-i', source, ...RAW_FORMAT, '-'])
}

function writeSample(sample: Sample): object {
  const pause = Buffer.alloc(PAUSE_MS * BYTES_PER_MS)
  let speech = pause
  const lines = sample.lines.map((line) => {
    const startMs = Math.round(speech.length / BYTES_PER_MS)
    speech = Buffer.concat([speech, synthesizeLine(line), pause])
    const endMs = Math.round(speech.length / BYTES_PER_MS) - PAUSE_MS
    return { startMs, endMs, text: line.text, misheardText: line.misheardText }
  })
  const layout = sample.channelCount === 2 ? 'stereo' : 'mono'
  const filterGraph = [
    `[0]${sample.speechFilter},aformat=channel_layouts=${layout}[speech]`,
    `${sample.noiseSource}[noise]`,
    '[speech][noise]amix=duration=first:normalize=0',
  ].join(';')
  runFfmpeg(
    [
      ...[...RAW_FORMAT, '-i', '-', '-filter_complex', filterGraph],
      ...['-b:a', `${32 * sample.channelCount}k`, '-bitexact'],
      join(__dirname, sample.fileName),
    ],
    speech
  )
  return { fileName: sample.fileName, title: sample.title, lines }
}

writeFileSync(
  join(__dirname, 'scripts.json'),
  `${JSON.stringify(SAMPLES.map(writeSample), null, 2)}\n`
)
