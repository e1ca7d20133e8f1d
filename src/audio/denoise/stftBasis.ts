import type { TensorMap } from '@/services/inferenceRuntime'

/**
 * A DFT of size N = rowCount × columnCount runs as two small matrix products
 * (Cooley–Tukey). The first transforms each column, and keeps only the
 * `rowCount / 2 + 1` rows that real input needs. The second transforms each of
 * those rows, and yields bin `row + rowCount × column`.
 */
interface DftGrid {
  size: number
  rowCount: number
  columnCount: number
  keptRowCount: number
}

/** Returns the factorization of `size` with the fewest multiplications. */
function planDftGrid(size: number): DftGrid {
  let columnCount = Math.floor(Math.sqrt(size / 2))
  while (size % columnCount !== 0) columnCount--
  const rowCount = size / columnCount
  const keptRowCount = Math.floor(rowCount / 2) + 1
  return { size, rowCount, columnCount, keptRowCount }
}

/** The Vorbis window: its square and its half-shifted square sum to 1. */
function createWindow(size: number): Float32Array {
  const { sin, PI } = Math
  return Float32Array.from({ length: size }, (_, index) =>
    sin((PI / 2) * sin((PI * (index + 0.5)) / size) ** 2)
  )
}

/** Returns the first stage and its inverse, each `[keptRow, 2, row]`. */
function createColumnDfts(grid: DftGrid): [Float32Array, Float32Array] {
  const { size, rowCount, keptRowCount } = grid
  const forward = new Float32Array(keptRowCount * 2 * rowCount)
  const inverse = new Float32Array(forward.length)
  for (let keptRow = 0; keptRow < keptRowCount; keptRow++) {
    // A kept row also stands for its conjugate, unless it is its own.
    const multiplicity = (2 * keptRow) % rowCount === 0 ? 1 : 2
    for (let row = 0; row < rowCount; row++) {
      const angle = (-2 * Math.PI * keptRow * row) / rowCount
      const index = 2 * keptRow * rowCount + row
      forward[index] = Math.cos(angle) / size
      forward[index + rowCount] = Math.sin(angle) / size
      inverse[index] = Math.cos(angle) * multiplicity
      inverse[index + rowCount] = Math.sin(angle) * multiplicity
    }
  }
  return [forward, inverse]
}

/**
 * Returns the second stage, one real matrix per kept row, and the index of each
 * of its outputs in the `[2, bin]` spectrum. An output above the Nyquist bin is
 * conjugated, which makes it the mirrored bin.
 */
function createRowDfts(grid: DftGrid): [Float32Array, Int32Array] {
  const { size, rowCount, columnCount, keptRowCount } = grid
  const width = 2 * columnCount
  const matrices = new Float32Array(keptRowCount * width * width)
  const spectrumIndices = new Int32Array(keptRowCount * width)
  for (let row = 0; row < keptRowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const bin = row + rowCount * column
      const sign = bin > size / 2 ? -1 : 1
      const real = row * width + column
      const imaginary = real + columnCount
      spectrumIndices[real] = Math.min(bin, size - bin)
      spectrumIndices[imaginary] = spectrumIndices[real] + size / 2 + 1
      for (let input = 0; input < columnCount; input++) {
        const angle = (-2 * Math.PI * bin * input) / size
        const cosine = Math.cos(angle)
        const sine = Math.sin(angle)
        matrices[real * width + input] = cosine
        matrices[real * width + columnCount + input] = -sine
        matrices[imaginary * width + input] = sign * sine
        matrices[imaginary * width + columnCount + input] = sign * cosine
      }
    }
  }
  return [matrices, spectrumIndices]
}

/** Graph inputs, which let one graph serve every sample rate. */
export interface StftBasis {
  analysis: TensorMap
  /** Needed beside `analysis` by the graphs that return samples. */
  synthesis: TensorMap
}

/** Returns the basis of STFT frames of two hops, with `hopFrameCount + 1` bins. */
export function createStftBasis(hopFrameCount: number): StftBasis {
  const grid = planDftGrid(2 * hopFrameCount)
  const [columnDft, inverseColumnDft] = createColumnDfts(grid)
  const [rowDfts, spectrumIndices] = createRowDfts(grid)
  const binCount = hopFrameCount + 1
  const outputIndices = new Int32Array(2 * binCount)
  spectrumIndices.forEach((spectrumIndex, outputIndex) => {
    outputIndices[spectrumIndex] = outputIndex
  })

  const columnDims = [2 * grid.keptRowCount, grid.rowCount]
  const width = 2 * grid.columnCount
  return {
    analysis: {
      window: {
        data: createWindow(grid.size),
        dims: [grid.rowCount, grid.columnCount, 1],
      },
      columnDft: { data: columnDft, dims: columnDims },
      rowDfts: { data: rowDfts, dims: [grid.keptRowCount, width, width] },
      outputIndices: { data: outputIndices, dims: [2, binCount] },
    },
    synthesis: {
      inverseColumnDft: { data: inverseColumnDft, dims: columnDims },
      spectrumIndices: {
        data: spectrumIndices,
        dims: [grid.keptRowCount, width],
      },
    },
  }
}
