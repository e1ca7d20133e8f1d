import fc from 'fast-check'
import { getQuantizationScale } from './gru'

test('no pair of quantized weights saturates an int16 accumulator', () => {
  const weight = fc.float({ min: -8, max: 8, noNaN: true })
  fc.assert(
    fc.property(weight, weight, (first, second) => {
      const weights = Float32Array.of(first, second, 1, -1)
      const scale = getQuantizationScale(weights)
      const [left, right] = weights.map((value) => Math.round(value / scale))
      const largest = Math.max(...[left, right, left + right].map(Math.abs))
      expect(255 * largest).toBeLessThan(2 ** 15)
    })
  )
})
