import type { Translation } from '../../translation'
import type { paywall as english } from '../en/paywall'

export const paywall: Translation<typeof english> = {
  title: 'Stillvoice Premium',
  reason: {
    limit:
      'Vous avez utilisé vos {{limit}} enregistrements gratuits. Ils restent à vous, quel que soit votre choix.',
    format:
      'Le WAV et l’AIFF sont inclus dans Premium. L’export M4A reste gratuit.',
    settings:
      'Vos {{limit}} premiers enregistrements sont gratuits. Premium lève la limite pour de bon.',
  },
  benefits: {
    unlimited: {
      title: 'Enregistrements illimités',
      detail: 'Jusqu’à 3\u00A0heures chacun',
    },
    formats: {
      title: 'Export WAV et AIFF',
      detail: 'En 24\u00A0bits, à la fréquence d’origine',
    },
    payOnce: {
      title: 'Un seul paiement',
      detail: 'Sans abonnement, sans compte',
    },
  },
  buy: 'Acheter pour {{price}}',
  loadingPrice: 'Chargement du prix',
  restore: 'Restaurer l’achat',
  outcome: {
    unavailable:
      'Les achats sont indisponibles pour le moment\u00A0; réessayez plus tard.',
    pending:
      'Votre achat est en attente d’approbation. Premium sera activé dès que la boutique l’aura confirmé.',
    not_owned:
      'Aucun achat à restaurer. Vérifiez que vous utilisez le compte avec lequel vous l’avez effectué.',
    not_saved:
      'L’opération n’a pas pu être enregistrée. Libérez de l’espace, puis réessayez\u00A0; vous ne paierez pas deux fois.',
  },
  purchased: {
    title: 'Premium est à vous',
    message: 'Merci. Tout est débloqué, même hors ligne.',
    continue: 'Continuer',
  },
}
