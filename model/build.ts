import { GRAPH_DIRECTORY } from './outputDirectory'
import { buildWeightlessGraphs } from './weightlessGraphs'
import { writeGraphs } from './writeGraphs'

writeGraphs(GRAPH_DIRECTORY, buildWeightlessGraphs())
