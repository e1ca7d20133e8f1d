import { z } from 'zod'
import type { KeyValueStorage } from '@/services/keyValueStorage'

/** The version of every stored JSON value and of the files they describe. */
const FORMAT_VERSION = 1

const envelopeSchema = z.object({ formatVersion: z.int(), value: z.unknown() })

export type ParsedValue<Value> =
  { status: 'valid'; value: Value } | { status: 'absent' | 'corrupt' | 'newer' }

export function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value })
}

export function parseValue<Value>(
  json: string | null,
  schema: z.ZodType<Value>
): ParsedValue<Value> {
  if (json === null) return { status: 'absent' }
  try {
    const { formatVersion, value } = envelopeSchema.parse(JSON.parse(json))
    if (formatVersion > FORMAT_VERSION) return { status: 'newer' }
    return { status: 'valid', value: schema.parse(value) }
  } catch {
    return { status: 'corrupt' }
  }
}

/** Resolves to `null` when the value is absent or corrupt; rejects when it is newer. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Value | null> {
  const parsed = parseValue(await storage.getItem(key), schema)
  if (parsed.status === 'newer') {
    throw new Error(`key "${key}" has a newer formatVersion`)
  }
  return parsed.status === 'valid' ? parsed.value : null
}
