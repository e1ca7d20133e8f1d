export const exportAudio = {
  title: 'Export audio',
}
