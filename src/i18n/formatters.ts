import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import type { i18n } from 'i18next'
import prettyBytes from 'pretty-bytes'
import type { Failure } from '@/services/errors'

const MINUS_SIGN = '−'
const NO_BREAK_SPACE = '\u00A0'

export interface Formatters {
  /** "3:10", "1:48:12". */
  formatDuration(durationSec: number): string
  /** "1 hour 48 minutes 12 seconds", for screen readers. */
  formatSpokenDuration(durationSec: number): string
  /** "Today", "Yesterday", "Jan 7", "Dec 18, 2025". */
  formatDate(isoDate: string): string
  formatBytes(byteCount: number): string
  /** "44.1 kHz". */
  formatSampleRate(sampleRate: number): string
  /** "Mono", "Stereo", "6 channels". */
  formatChannels(channelCount: number): string
  /** "−34": rounded, with a true minus sign and no unit. */
  formatLevel(levelDb: number): string
  /** "42%" for 0.42. */
  formatPercent(fraction: number): string
  formatNumber(value: number): string
  /** The title, or a stand-in for a recording that has none. */
  formatTitle(title: string): string
  /** One or two sentences that name the cause and what to do. */
  formatFailure(failure: Pick<Failure, 'code' | 'shortfallBytes'>): string
}

function splitDuration(durationSec: number): [number, number, number] {
  const totalSec = Math.floor(Math.max(durationSec, 0))
  return [
    Math.floor(totalSec / 3600),
    Math.floor(totalSec / 60) % 60,
    totalSec % 60,
  ]
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

type OptionalText = string | false | null | undefined

/** Joins the parts that are present, as in "3:10 · Today". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the parts that are present into one label for screen readers. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ')
}

export function createFormatters({ language, t }: i18n): Formatters {
  const numberFormat = new Intl.NumberFormat(language)
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' })
  const dayOptions = { day: 'numeric', month: 'short' } as const
  const dayFormat = new Intl.DateTimeFormat(language, dayOptions)
  const dayAndYearFormat = new Intl.DateTimeFormat(language, {
    ...dayOptions,
    year: 'numeric',
  })

  function formatBytes(byteCount: number): string {
    const [value, unit] = prettyBytes(byteCount).split(' ')
    const localizedUnit = unit.replace('B', t('units.byteSymbol'))
    return numberFormat.format(Number(value)) + NO_BREAK_SPACE + localizedUnit
  }

  return {
    formatBytes,

    formatDuration(durationSec) {
      const [hours, minutes, seconds] = splitDuration(durationSec)
      return hours > 0
        ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
        : `${minutes}:${padToTwoDigits(seconds)}`
    },

    formatSpokenDuration(durationSec) {
      const [hours, minutes, seconds] = splitDuration(durationSec)
      return [
        hours > 0 && t('units.hours', { count: hours }),
        minutes > 0 && t('units.minutes', { count: minutes }),
        (seconds > 0 || hours + minutes === 0) &&
          t('units.seconds', { count: seconds }),
      ]
        .filter(Boolean)
        .join(' ')
    },

    formatDate(isoDate) {
      const date = new Date(isoDate)
      if (isToday(date)) return t('today')
      if (isYesterday(date)) return t('yesterday')
      return (isThisYear(date) ? dayFormat : dayAndYearFormat).format(date)
    },

    formatSampleRate: (sampleRate) =>
      `${numberFormat.format(sampleRate / 1000)}${NO_BREAK_SPACE}kHz`,

    formatChannels(channelCount) {
      if (channelCount === 1) return t('mono')
      if (channelCount === 2) return t('stereo')
      return t('units.channels', { count: channelCount })
    },

    formatLevel: (levelDb) =>
      String(Math.round(levelDb)).replace('-', MINUS_SIGN),

    formatPercent: (fraction) => percentFormat.format(fraction),

    formatNumber: (value) => numberFormat.format(value),

    formatTitle: (title) => title || t('untitled'),

    formatFailure({ code, shortfallBytes }) {
      const message = t(code, { ns: 'errors' })
      if (!shortfallBytes) return message
      const size = formatBytes(shortfallBytes)
      return `${message} ${t('shortfall', { ns: 'errors', size })}`
    },
  }
}
