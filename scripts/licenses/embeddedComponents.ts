import { readFileSync } from 'node:fs'
import { getStandardText, type Component } from './component'

/** Name, SPDX license and copyright of what ships without an npm package of its own. */
type Notice = [string, string, string]

const ASSET_NOTICES: Notice[] = [
  ['DeepFilterNet (noise model)', 'MIT', 'Copyright (c) 2021 Hendrik Schröter'],
  ['Lucide (icons)', 'ISC', 'Copyright (c) Lucide Contributors'],
]

/** Native libraries that React Native and react-native-audio-api link. */
const NATIVE_NOTICES: Notice[] = [
  ['AndroidX', 'Apache-2.0', 'Copyright The Android Open Source Project'],
  ['Boost', 'BSL-1.0', 'Copyright the Boost authors'],
  [
    'concurrentqueue',
    'BSD-2-Clause',
    'Copyright (c) 2013-2020, Cameron Desrochers',
  ],
  ['double-conversion', 'BSD-3-Clause', 'Copyright the V8 project authors'],
  ['fast_float', 'MIT', 'Copyright (c) The fast_float authors'],
  ['fbjni', 'Apache-2.0', 'Copyright (c) Meta Platforms, Inc. and affiliates'],
  [
    'fmt',
    'MIT',
    'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  ],
  ['Folly', 'Apache-2.0', 'Copyright (c) Meta Platforms, Inc. and affiliates'],
  ['Fresco', 'MIT', 'Copyright (c) Meta Platforms, Inc. and affiliates'],
  ['glog', 'BSD-3-Clause', 'Copyright (c) Google Inc.'],
  ['Hermes', 'MIT', 'Copyright (c) Meta Platforms, Inc. and affiliates'],
  [
    'Kotlin',
    'Apache-2.0',
    'Copyright JetBrains s.r.o. and Kotlin contributors',
  ],
  ['Oboe', 'Apache-2.0', 'Copyright The Android Open Source Project'],
  ['OkHttp', 'Apache-2.0', 'Copyright Square, Inc.'],
  [
    'WebKit (Web Audio)',
    'BSD-3-Clause',
    'Copyright (c) The WebKit Authors, Google Inc. and Apple Inc.',
  ],
]

const PFFFT_PATH =
  'node_modules/react-native-audio-api/common/cpp/audioapi/libs/pffft/pffft.h'

function toComponent([name, license, copyright]: Notice): Component {
  return { name, license, text: getStandardText(license, copyright) }
}

export function getAssetComponents(): Component[] {
  const text = readFileSync('assets/fonts/OFL.txt', 'utf8')
  return [
    ...ASSET_NOTICES.map(toComponent),
    { name: 'Figtree (typeface)', license: 'OFL-1.1', text },
  ]
}

export function getNativeComponents(): Component[] {
  const [headerComment] = readFileSync(PFFFT_PATH, 'utf8').split('*/')
  const text = headerComment.replace('/*', '')
  return [
    ...NATIVE_NOTICES.map(toComponent),
    { name: 'PFFFT', license: 'FFTPACK', text },
  ]
}
