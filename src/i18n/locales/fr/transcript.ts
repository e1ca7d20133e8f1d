import type { Translation } from '../../translation'
import type { transcript as english } from '../en/transcript'

export const transcript: Translation<typeof english> = {
  title: 'Transcription',
  transcribe: 'Transcrire',
  intro: {
    original: 'Lisez le texte de l’original, transcrit sur {{device}}.',
    cleaned: 'Lisez le texte de la version nettoyée, transcrit sur {{device}}.',
  },
  removed:
    'Le son retiré n’a pas de transcription. Passez à Original ou Nettoyé pour suivre le texte.',
  audioUnavailable:
    'Vous pourrez transcrire une fois l’enregistrement analysé.',
  noSpeech:
    'Aucune parole n’a été détectée. Si quelqu’un parle ici, vérifiez la langue et réessayez.',
  unreadable: 'Impossible d’ouvrir la transcription. Rien n’a été supprimé.',
  progress: {
    waiting: '{{version}}\u00a0: en attente',
    running: '{{version}}\u00a0: transcription {{percent}}',
    paused: 'En pause à {{percent}}',
    label: 'Progression de la transcription',
    cancel: 'Annuler la transcription',
    hint: 'Le texte s’affiche ici au fur et à mesure. Si vous quittez l’app, la transcription reprend là où elle s’est arrêtée.',
    done: 'Transcription prête',
  },
  failed: {
    title: '{{version}}\u00a0: transcription interrompue',
    discard: 'Abandonner',
    storageFull:
      'Espace insuffisant pour enregistrer la transcription. Libérez de l’espace et réessayez.',
  },
  stale:
    'La version nettoyée a été transcrite avec un ancien réglage de nettoyage.',
  transcribeAgain: 'Transcrire à nouveau',
  offer: {
    message: 'Voyez quels mots le nettoyage a changés.',
    original: 'Transcrire aussi l’original',
    cleaned: 'Transcrire aussi la version nettoyée',
  },
  segmentHint: 'Place la lecture ici',
  segmentDifferences: 'Diffère\u00a0: {{words}}',
  follow: 'Revenir à la lecture',
  differences: {
    count_one: '{{count, number}} différence',
    count_other: '{{count, number}} différences',
    none: 'Mêmes mots',
    hint: 'Lit chaque passage où les transcriptions diffèrent',
    position: 'Différence {{position, number}} sur {{total, number}}',
    previous: 'Différence précédente',
    next: 'Différence suivante',
    close: 'Fermer les différences',
    noWords: 'aucun mot ici',
    play: 'Lire {{version}}\u00a0: {{words}}',
  },
  search: {
    open: 'Rechercher dans la transcription',
    position: '{{position, number}} sur {{total, number}}',
    noMatches: 'Aucun résultat',
    previous: 'Résultat précédent',
    next: 'Résultat suivant',
    close: 'Fermer la recherche',
  },
  copy: { action: 'Copier la transcription', done: 'Transcription copiée' },
  export: {
    title: 'Exporter la transcription',
    format: 'Format',
    txt: {
      name: 'Texte brut (TXT)',
      description: 'Pour les notes et les documents',
    },
    srt: {
      name: 'Sous-titres (SRT)',
      description: 'Minutés, pour le montage et les lecteurs vidéo',
    },
    action: 'Exporter en {{format}}',
  },
  language: {
    title: 'Langue de transcription',
    subtitle: 'La langue parlée dans vos enregistrements',
    label: 'Langue',
    choose: 'Choisir',
    change: 'Langue\u00a0: {{language}}',
    loading: 'Chargement des langues',
    automatic: 'Celle de l’appareil',
  },
  setup: {
    download: 'Télécharger',
    continue: 'Continuer',
    openSettings: 'Paramètres',
    progress: 'Progression du téléchargement',
    unsupported_device: {
      title: 'Transcription indisponible',
      message:
        'La transcription n’est pas disponible sur cet appareil. Elle demande {{system}} ou plus récent, avec la reconnaissance vocale hors ligne. Le nettoyage et l’export fonctionnent toujours.',
    },
    unsupported_language: {
      title: 'Choisissez une langue',
      message:
        'Cet appareil ne peut pas transcrire votre langue. Si l’enregistrement est dans une autre langue, choisissez-la ici.',
    },
    check_failed: {
      title: 'La reconnaissance vocale ne répond pas',
      message:
        'Le service vocal du système n’a pas répondu. Réessayez dans un instant.',
    },
    consent: {
      title: 'Télécharger le modèle vocal',
      message:
        'La transcription demande de télécharger une seule fois un modèle vocal. Le son n’est pas envoyé.',
    },
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Connectez-vous une fois à Internet pour télécharger le modèle vocal.',
    },
    downloading: {
      title: 'Téléchargement du modèle vocal',
      message:
        'La transcription démarre dès la fin, puis fonctionne hors ligne.',
    },
    stalled: {
      title: 'Le téléchargement est bloqué',
      message:
        'Plus rien n’arrive depuis un moment. Vérifiez votre connexion, puis patientez ou réessayez.',
    },
    scheduled: {
      title: 'Téléchargement programmé',
      message:
        'Le système téléchargera le modèle vocal plus tard, en général en Wi-Fi. Vous pourrez alors transcrire.',
    },
    download_failed: {
      title: 'Le téléchargement a échoué',
      message:
        'Le modèle vocal n’est pas arrivé. Vérifiez la connexion et l’espace libre, puis téléchargez-le à nouveau.',
    },
    download_refused: {
      title: 'Téléchargement refusé',
      message:
        'Le système n’a pas autorisé le téléchargement. Libérez de l’espace ou supprimez le cache du modèle vocal dans les réglages, puis recommencez.',
    },
    permission_rationale: {
      title: 'D’abord, une autorisation',
      message:
        'Android réserve sa reconnaissance vocale aux apps qui ont accès au micro, même pour un fichier. Stillvoice n’enregistre rien, et le son n’est pas envoyé.',
    },
    permission_denied: {
      title: 'Autorisation nécessaire',
      message:
        'Android ne transcrit pas sans l’accès au micro. Vous pouvez l’autoriser dans les paramètres. Le nettoyage et l’export fonctionnent sans.',
    },
    ready: {
      title: 'Prêt à transcrire',
      message:
        'Vérifiez la langue parlée dans cet enregistrement. Le son n’est pas envoyé.',
    },
  },
}
