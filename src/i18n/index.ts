export { joinDetails, joinLabels, type Formatters } from './formatters'
export { useDeviceName, useFormatters } from './hooks'
export type { Translation } from './translation'
