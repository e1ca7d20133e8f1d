export const transcriptScreens = {}
