import type { Translation } from '../../translation'
import type { recording as english } from '../en/recording'

export const recording: Translation<typeof english> = {
  moreActions: 'Plus d’actions',
  versionSwitch: 'Version',
  exportAudio: 'Exporter l’audio',
  exportShort: 'Exporter',
  position: {
    label: 'Position de lecture',
    value: '{{position}} sur {{duration}}',
  },
  noise: {
    level: 'Bruit {{before}}\u00A0dBFS',
    change: 'Bruit {{before}}\u00A0→\u00A0{{after}}\u00A0dBFS',
    spokenChange: 'Le bruit est passé de {{before}} à {{after}} dBFS',
  },
  transport: {
    play: 'Lire',
    pause: 'Pause',
    skipBackward: 'Reculer de {{seconds}} secondes',
    skipForward: 'Avancer de {{seconds}} secondes',
    speed: 'Vitesse de lecture, {{speed}}',
  },
  analyzing: {
    label: 'Analyse',
    title: 'Analyse {{percent}}',
    detail: 'Mesure du bruit de fond',
  },
  verdictTitle: {
    noisy: 'Prêt à nettoyer',
    clean: 'Déjà propre',
    quiet_voice: 'Une voix très faible',
    silent: 'Aucun son',
  },
  cleaning: {
    label: 'Nettoyage',
    title: 'Nettoyage {{percent}}',
    againTitle: 'Nouveau nettoyage {{percent}}',
    waitingTitle: 'Nettoyage en attente',
    waitingDetail: 'Démarre après la tâche en cours',
    pausedTitle: 'En pause à {{percent}}',
    elapsed: 'Depuis {{time}}',
    minutesLeft: 'encore {{minutes}}\u00A0min environ',
    secondsLeft: 'encore {{seconds}}\u00A0s environ',
    cancel: 'Annuler le nettoyage',
    resumeNote:
      'Si vous quittez l’app, le nettoyage reprendra là où il s’est arrêté.',
    againNote:
      'Vous gardez le résultat actuel jusqu’à ce que le nouveau soit prêt.',
    finished:
      'Nettoyage terminé. Vous pouvez écouter les versions Nettoyé et Retiré.',
  },
  cancelCleaning: {
    title: 'Arrêter le nettoyage\u00A0?',
    message: 'La progression sera perdue. Votre original reste intact.',
    freeNote: 'Il ne sera pas décompté de vos enregistrements gratuits.',
    againMessage: 'La progression sera perdue. Vous gardez le résultat actuel.',
    keep: 'Continuer',
    stop: 'Arrêter',
  },
  failure: {
    analysisTitle: 'Lecture du fichier impossible',
    cleaningTitle: 'Le nettoyage a échoué',
    cleaningAgainTitle: 'Le nouveau nettoyage a échoué',
    resultKept: 'Vous gardez le résultat précédent.',
    playbackTitle: 'La lecture s’est arrêtée',
    playbackFileMissing:
      'Une partie de l’audio manque. Réessayez pour la restaurer à partir du fichier importé.',
    dismiss: 'Ignorer',
  },
  removedHint:
    'Si vous comprenez des paroles ici, le nettoyage en a trop retiré.',
  strengthLowered:
    'Le niveau est réglé sur {{strength}} pour préserver une voix lointaine. Plus fort, il en retirerait une partie.',
  strength: {
    light: 'Léger',
    medium: 'Moyen',
    strong: 'Fort',
    max: 'Max',
  },
  adjust: {
    title: 'Ajuster le nettoyage',
    freeNote: 'N’utilise aucun autre enregistrement gratuit',
    strength: 'Niveau',
    strengthNote: 'Vous entendez le changement aussitôt.',
    suggestedNote:
      'Le niveau {{strength}} est conseillé ici, pour préserver une voix lointaine.',
    method: 'Que retirer',
    neural: {
      title: 'Tout sauf la voix',
      description: 'Circulation, brouhaha, vent, vaisselle',
    },
    spectral: {
      title: 'Le bruit constant seulement',
      description:
        'Souffle, ronflement, ventilation. Garde les rires et les applaudissements.',
    },
    spectralOnly:
      'Cette version de Stillvoice n’inclut pas le modèle de voix\u00A0: elle ne retire que le bruit constant.',
    cleanAgain: 'Nettoyer à nouveau',
    saveFailed:
      'La modification n’a pas pu être enregistrée. Libérez de l’espace et réessayez.',
  },
}
