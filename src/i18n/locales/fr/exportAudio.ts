import type { exportAudio as english } from '../en/exportAudio'

export const exportAudio: typeof english = {
  title: 'Exporter l’audio',
}
