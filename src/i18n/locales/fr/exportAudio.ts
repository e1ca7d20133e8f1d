import type { Translation } from '../../translation'
import type { exportAudio as english } from '../en/exportAudio'

export const exportAudio: Translation<typeof english> = {
  title: 'Exporter l’audio',
  formatGroup: 'Format du fichier',
  formats: {
    m4a: { title: 'M4A', purpose: 'Léger, lisible partout' },
    wav: { title: 'WAV 24\u00A0bits', purpose: 'Montage' },
    aiff: { title: 'AIFF 24\u00A0bits', purpose: 'Montage' },
  },
  tooLarge: 'Trop volumineux',
  sampleRate: 'Fréquence',
  sameRate: '{{rate}}, inchangée',
  changedRate: '{{rate}} au lieu de {{sourceRate}}',
  normalize: 'Normaliser le volume',
  normalizeDetail: 'Rehausse un son faible',
  export: 'Exporter en {{format}}',
  exporting: 'Export en {{format}}',
  chooseWav: 'Choisir plutôt le WAV',
  notices: {
    resampled:
      'Le M4A n’accepte pas {{sourceRate}} et passera à {{rate}}. Le WAV et l’AIFF gardent la fréquence.',
    downmixed:
      'Le M4A mixe ces {{channels}} en mono. Le WAV et l’AIFF les gardent séparés.',
    tooLarge:
      'Un fichier AIFF ne peut pas dépasser 2\u00A0Go. Le WAV offre la même qualité, sans limite.',
  },
  failures: {
    storageTitle: 'Espace insuffisant',
    storage: 'Libérez de l’espace, puis réessayez.',
    title: 'L’export n’a pas abouti',
    unknown: 'Rien n’est perdu. Réessayez.',
  },
}
