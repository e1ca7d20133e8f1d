import type { Translation } from '../../translation'
import type { importAudio as english } from '../en/importAudio'

export const importAudio: Translation<typeof english> = {
  copy: {
    title: 'Copie du fichier',
    hint: 'La copie reste sur {{device}} et votre fichier n’est pas modifié.',
  },
  analysis: {
    title: 'Mesure du bruit',
    hint: 'Tout se passe sur {{device}}. Rien n’est envoyé.',
  },
  rejected: 'Ce fichier n’a pas été importé',
  rejectedBadge: 'Non importé',
  analysisFailed: 'Le bruit n’a pas pu être mesuré',
  pickerFailure: 'Le fichier n’a pas pu être ouvert. Réessayez.',
  open: 'Ouvrir l’enregistrement',
  chooseAnother: 'Choisir un autre fichier',
  continueInLibrary: 'Continuer dans la bibliothèque',
  fileCount_one: 'Importer {{count}} fichier',
  fileCount_other: 'Importer {{count}} fichiers',
  cleanNoisy_one: 'Nettoyer le fichier bruyant',
  cleanNoisy_other: 'Nettoyer {{count}} fichiers',
  freeRemaining_zero: 'Il ne vous reste aucun enregistrement gratuit',
  freeRemaining_one: 'Il vous reste {{count}} enregistrement gratuit',
  freeRemaining_other: 'Il vous reste {{count}} enregistrements gratuits',
}
