import type { Translation } from '../../translation'
import type { library as english } from '../en/library'

export const library: Translation<typeof english> = {
  import: 'Importer',
  settings: 'Réglages',
  loading: 'Chargement de vos enregistrements',
  empty: {
    title: 'Aucun enregistrement',
    message:
      'Importez un mémo vocal, un entretien ou un cours, et écoutez-le sans le bruit.',
    privacy: 'L’audio ne quitte jamais {{device}}',
  },
  noSelection: {
    title: 'Choisissez un enregistrement',
    emptyTitle: 'Écoutez la différence',
    message:
      'Passez de l’original à la version nettoyée et à ce qui a été retiré, et lisez les deux transcriptions.',
  },
  search: {
    placeholder: 'Titres et transcriptions',
    shortPlaceholder: 'Rechercher',
    inTranscript: 'Dans le texte',
    resultCount_one: '{{count}} enregistrement trouvé',
    resultCount_other: '{{count}} enregistrements trouvés',
    emptyTitle: 'Aucun résultat',
    emptyMessage:
      'Aucun titre ni aucune transcription ne contient «\u00A0{{query}}\u00A0». Vérifiez l’orthographe ou essayez avec moins de mots.',
  },
  unreadable: {
    title: 'Impossible d’ouvrir votre bibliothèque',
    message:
      'Rien n’a été supprimé ni modifié. Réessayez et, si elle ne s’ouvre toujours pas, mettez Stillvoice à jour.',
  },
  unreadableRecords: {
    title_one: '{{count}} enregistrement n’a pas pu être ouvert',
    title_other: '{{count}} enregistrements n’ont pas pu être ouverts',
    message: 'Rien n’a été supprimé. Mettez Stillvoice à jour, puis réessayez.',
    recoverMessage:
      'Rien n’a été supprimé. Vous pouvez récupérer l’audio d’origine, sans son titre ni son nettoyage.',
    recoverFailed:
      'La récupération n’a pas abouti. Libérez de l’espace, puis réessayez.',
    recover: 'Récupérer',
  },
  rename: {
    title: 'Renommer l’enregistrement',
    field: 'Nom',
    failure: 'Le nouveau nom n’a pas pu être enregistré. Réessayez.',
    discardTitle: 'Abandonner le nouveau nom\u00A0?',
    discardMessage: '«\u00A0{{title}}\u00A0» n’a pas été enregistré.',
    discard: 'Abandonner',
    keepEditing: 'Reprendre',
  },
  delete: {
    title: 'Supprimer cet enregistrement\u00A0?',
    message:
      '«\u00A0{{title}}\u00A0», sa version nettoyée et ses transcriptions seront supprimés de Stillvoice. Cette action est définitive.',
    success: 'Enregistrement supprimé',
    failure: 'L’enregistrement n’a pas pu être supprimé. Réessayez.',
  },
}
