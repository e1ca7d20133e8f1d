import type {
  MediaCommand,
  MediaSession,
  NowPlaying,
} from '@/services/mediaSession'

export interface FakeMediaSession extends MediaSession {
  nowPlaying: NowPlaying | null
  listeners: Set<(command: MediaCommand) => void>
  sendCommand(command: MediaCommand): void
}

export function createFakeMediaSession(): FakeMediaSession {
  const session: FakeMediaSession = {
    nowPlaying: null,
    listeners: new Set(),
    setNowPlaying(nowPlaying) {
      session.nowPlaying = nowPlaying
    },
    subscribe(listener) {
      session.listeners.add(listener)
      return () => void session.listeners.delete(listener)
    },
    sendCommand(command) {
      for (const listener of [...session.listeners]) listener(command)
    },
  }
  return session
}
