import type { AudioVersion } from '@/audio/recordingAudio'

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error'

export interface ToneColors {
  text: string
  fill: string
  border: string
}

export interface Theme {
  isDark: boolean
  surface: {
    background: string
    /** Sheets, dialogs, menus and the floating bar. */
    raised: string
    card: string
    control: string
    selected: string
    /** The sliding part of a segmented control. */
    thumb: string
    backdrop: string
    menuBackdrop: string
    /** Laid over a row while it is pressed. */
    pressed: string
    inverse: string
  }
  line: { border: string; track: string }
  text: {
    title: string
    body: string
    muted: string
    disabled: string
    inverse: string
  }
  accent: { solid: string; onSolid: string; tonal: string; onTonal: string }
  status: Record<Tone, ToneColors>
  audioVersion: Record<AudioVersion, string>
  /** `boxShadow` values. */
  shadow: { thumb: string; floating: string }
}

/** The logo and the Paywall's artwork keep these colors in both themes. */
export const brandColors = {
  fill: '#3E5DE7',
  onFill: '#FFFFFF',
  onFillFaint: 'rgba(255, 255, 255, 0.25)',
}

export const lightTheme: Theme = {
  isDark: false,
  surface: {
    background: '#FFFFFF',
    raised: '#FFFFFF',
    card: '#F6F8FB',
    control: '#EEF1F4',
    selected: '#F1F4FF',
    thumb: '#FFFFFF',
    backdrop: 'rgba(17, 24, 39, 0.45)',
    menuBackdrop: 'rgba(17, 24, 39, 0.1)',
    pressed: 'rgba(17, 24, 39, 0.06)',
    inverse: '#111827',
  },
  line: { border: '#DFE2EA', track: '#D9DEE8' },
  text: {
    title: '#111827',
    body: '#2B3448',
    muted: '#5C657B',
    disabled: '#A4ABBC',
    inverse: '#FFFFFF',
  },
  accent: {
    solid: '#3E5DE7',
    onSolid: '#FFFFFF',
    tonal: '#E3E9FF',
    onTonal: '#2C48D4',
  },
  status: {
    neutral: { text: '#5C657B', fill: '#EEF1F4', border: '#EEF1F4' },
    accent: { text: '#2C48D4', fill: '#E3E9FF', border: '#E3E9FF' },
    success: { text: '#0F6B43', fill: '#DDF5E8', border: '#B9E6CE' },
    warning: { text: '#984800', fill: '#FFF1E3', border: '#FFD3AD' },
    error: { text: '#BD0F23', fill: '#FFE3E0', border: '#FFC7C2' },
  },
  audioVersion: { original: '#555E74', cleaned: '#3E5DE7', removed: '#C2620A' },
  shadow: {
    thumb: '0 1px 3px rgba(17, 24, 39, 0.16)',
    floating: '0 4px 16px rgba(17, 24, 39, 0.1)',
  },
}

export const darkTheme: Theme = {
  isDark: true,
  surface: {
    background: '#0F131C',
    raised: '#1B2130',
    card: '#171C28',
    control: '#212838',
    selected: '#1A2140',
    thumb: '#39435C',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    menuBackdrop: 'rgba(0, 0, 0, 0.35)',
    pressed: 'rgba(243, 245, 250, 0.07)',
    inverse: '#F3F5FA',
  },
  line: { border: '#2C3447', track: '#2F384C' },
  text: {
    title: '#F3F5FA',
    body: '#D5DAE6',
    muted: '#9AA4BA',
    disabled: '#5B657C',
    inverse: '#111827',
  },
  accent: {
    solid: '#8CA2FF',
    onSolid: '#0F1530',
    tonal: '#26305A',
    onTonal: '#BCC9FF',
  },
  status: {
    neutral: { text: '#9AA4BA', fill: '#212838', border: '#2C3447' },
    accent: { text: '#BCC9FF', fill: '#26305A', border: '#26305A' },
    success: { text: '#7FDDB0', fill: '#12301F', border: '#1D4A32' },
    warning: { text: '#FFC48C', fill: '#33230F', border: '#5A3D18' },
    error: { text: '#FF9B94', fill: '#3B1A1A', border: '#5E2A28' },
  },
  audioVersion: { original: '#AEB7CB', cleaned: '#8CA2FF', removed: '#F5A65B' },
  shadow: {
    thumb: '0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 4px 16px rgba(0, 0, 0, 0.45)',
  },
}
