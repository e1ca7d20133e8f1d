import type { Translation } from '../../translation'
import type { common as english } from '../en/common'

export const common: Translation<typeof english> = {
  appName: 'Stillvoice',
  back: 'Retour',
  cancel: 'Annuler',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  getPremium: 'Passer à Premium',
  premium: 'Premium',
  rename: 'Renommer',
  retry: 'Réessayer',
  save: 'Enregistrer',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  mono: 'Mono',
  stereo: 'Stéréo',
  untitled: 'Enregistrement sans titre',
  thisIphone: 'cet iPhone',
  thisDevice: 'cet appareil',
  freeUsed: '{{used}} sur {{limit}} gratuits',
  audioVersion: {
    original: 'Original',
    cleaned: 'Nettoyé',
    removed: 'Retiré',
  },
  status: {
    imported: 'Importé',
    copying: 'Copie',
    analyzing: 'Analyse',
    cleanAlready: 'Déjà propre',
    noisy: 'Bruyant',
    silent: 'Muet',
    waiting: 'En attente',
    cleaning: 'Nettoyage {{percent}}',
    cleaned: 'Nettoyé',
    failed: 'Échec',
  },
  noise: {
    title: 'Bruit de fond',
    unit: 'dBFS',
    quiet: 'Faible',
    loud: 'Fort',
    none: 'Aucun son',
  },
  verdict: {
    noisy:
      'La voix ne dépasse le bruit que de {{snr}}\u00A0dB. Le nettoyage devrait faire une nette différence.',
    slightlyNoisy:
      'La voix dépasse le bruit de {{snr}}\u00A0dB. Le nettoyage atténuera le fond sonore.',
    clean:
      'Cet enregistrement est déjà propre\u00A0; rien n’a été modifié. Il n’est pas décompté de vos enregistrements gratuits.',
    cleanPremium:
      'Cet enregistrement est déjà propre\u00A0; rien n’a été modifié.',
    quietVoice:
      'Cet enregistrement est déjà propre\u00A0; rien n’a été modifié. Mais la voix est très faible aussi, à {{snr}}\u00A0dB seulement au-dessus du bruit\u00A0: un nettoyage peut aider.',
    silent:
      'Cet enregistrement est muet, il n’y a rien à nettoyer. Vérifiez qu’il s’agit du bon fichier.',
  },
  clean: 'Nettoyer',
  cleanAnyway: 'Nettoyer quand même',
  allowance: {
    uses_one: 'Utilise votre dernier enregistrement gratuit',
    uses_other: 'Utilise 1 de vos {{count}} enregistrements gratuits restants',
    limitReached: 'Vous avez utilisé vos {{limit}} enregistrements gratuits',
    free: 'Le nettoyer à nouveau est gratuit',
  },
  units: {
    byteSymbol: 'o',
    channels_one: '{{count}} canal',
    channels_other: '{{count}} canaux',
    hours_one: '{{count}} heure',
    hours_other: '{{count}} heures',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    seconds_one: '{{count}} seconde',
    seconds_other: '{{count}} secondes',
  },
}
