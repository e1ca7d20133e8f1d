import { createCleaningTimer } from './cleaningTimer'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('the remaining time follows the speed so far', () => {
  const timer = createCleaningTimer(6000)
  jest.advanceTimersByTime(4000)
  expect(timer.update(0.25)).toEqual({ elapsedSec: 10, remainingSec: 30 })
})

test('a pause adds no elapsed time', () => {
  const timer = createCleaningTimer(0)
  jest.advanceTimersByTime(60_000)
  timer.resume()
  expect(timer.update(0.5).elapsedSec).toBe(0)
})
