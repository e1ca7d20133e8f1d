import type { Translation } from '../../translation'
import type { settings as english } from '../en/settings'

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  privacy: {
    title: 'Votre audio reste sur {{device}}',
    message:
      'Le nettoyage et la transcription se font sur {{device}}. Aucun compte, aucune mesure d’audience, aucun suivi.',
  },
  premium: 'Stillvoice Premium',
  premiumActive: 'Activé',
  restore: 'Restaurer l’achat',
  restored: 'Premium restauré',
  language: 'Transcription',
  storage: {
    title: 'Stockage',
    used: 'Espace utilisé',
    usedOn: 'Utilisé sur {{device}}',
    sources: 'Fichiers importés',
    derived: 'Audio de travail et nettoyé',
    inUse: 'En cours d’utilisation',
    sourceOnly: 'Fichier importé seul',
    loading: 'Mesure du stockage',
    emptyTitle: 'Rien n’est encore stocké',
    emptyMessage:
      'Vos enregistrements apparaîtront ici, du plus lourd au plus léger.',
    failedTitle: 'Le stockage n’a pas pu être mesuré',
    failedMessage: 'Revenez en arrière, puis rouvrez cet écran.',
  },
  freeUp: {
    action: 'Libérer',
    title: 'Libérer {{size}}\u00A0?',
    message:
      'L’audio de travail de «\u00A0{{title}}\u00A0» sera supprimé. Le fichier importé et ses transcriptions sont conservés, et il sera analysé à nouveau à l’ouverture.',
    cleanedMessage:
      'La version nettoyée de «\u00A0{{title}}\u00A0» sera supprimée. Le fichier importé et ses transcriptions sont conservés, et le nettoyer à nouveau est gratuit.',
    success: 'Espace libéré\u00A0: {{size}}',
    failure:
      'L’espace n’a pas pu être libéré. L’enregistrement est peut-être en cours d’utilisation, ou son fichier importé est introuvable.',
  },
  deleteModel: {
    action: 'Supprimer le modèle vocal',
    title: 'Supprimer le modèle vocal\u00A0?',
    message:
      'Stillvoice libère le modèle, et le système décide quand le retirer. Vos transcriptions sont conservées, mais la prochaine pourra nécessiter un nouveau téléchargement.',
    success: 'Modèle vocal libéré',
    failure: 'Le modèle vocal n’a pas pu être libéré. Réessayez.',
  },
  licenses: {
    title: 'Licences open source',
    introduction: 'Stillvoice s’appuie sur le travail de ces projets.',
  },
}
