import type { Translation } from '../../translation'
import type { errors as english } from '../en/errors'

export const errors: Translation<typeof english> = {
  cancelled: 'L’opération a été annulée.',
  empty_file:
    'Ce fichier est vide. Vérifiez que son enregistrement ou son téléchargement est terminé.',
  no_audio_track:
    'Ce fichier ne contient pas de son. Choisissez plutôt un enregistrement.',
  unsupported_format:
    'Stillvoice ne peut pas lire ce type de fichier. Essayez un enregistrement M4A, MP3, WAV, AIFF ou FLAC.',
  unsupported_sample_rate:
    'Cette fréquence d’échantillonnage n’est pas prise en charge. Stillvoice lit de 8 à 96\u00A0kHz.',
  too_many_channels:
    'Cet enregistrement a trop de canaux. Stillvoice en lit jusqu’à 8.',
  too_long:
    'Cet enregistrement dépasse la limite de 3\u00A0heures. Découpez-le, puis importez chaque partie.',
  corrupt_audio: 'Ce fichier est endommagé et son contenu audio est illisible.',
  format_changed:
    'Ce fichier change de format audio en cours de route. Convertissez-le en M4A ou en WAV, puis importez-le à nouveau.',
  file_missing: 'Le fichier audio est introuvable. Importez-le à nouveau.',
  storage_full: 'Espace insuffisant pour nettoyer cet enregistrement.',
  export_too_large:
    'Cet enregistrement est trop volumineux pour l’AIFF. Exportez-le en WAV.',
  premium_required: 'Cette fonction nécessite Stillvoice Premium.',
  permission_denied:
    'Stillvoice n’a pas l’autorisation nécessaire. Vous pouvez l’accorder dans les réglages du système.',
  unsupported_device: 'La transcription n’est pas disponible sur cet appareil.',
  unsupported_language:
    'La transcription n’est pas disponible dans cette langue. Choisissez-en une autre.',
  speech_model_missing:
    'Le modèle vocal n’est plus installé. Téléchargez-le à nouveau pour transcrire.',
  download_failed:
    'Le modèle vocal n’a pas pu être téléchargé. Vérifiez votre connexion, puis réessayez.',
  download_refused: 'Le téléchargement du modèle vocal a été refusé.',
  recognition_failed: 'La transcription n’a pas pu aboutir. Réessayez.',
  unknown: 'Une erreur est survenue. Réessayez.',
  shortfall: 'Libérez {{size}}, puis réessayez.',
}
