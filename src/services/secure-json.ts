import * as v from 'valibot';

import { createJsonSchema } from '../core/json-schema';
import type { SecureKey } from './secure-keys';
import type { SecureStorage } from './secure-storage';

/** Resolves to null when `key` holds nothing that satisfies `schema`. A read error rejects. */
export async function readSecureJson<Value>(
  secureStorage: SecureStorage,
  key: SecureKey,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const result = v.safeParse(createJsonSchema(schema), await secureStorage.read(key));
  return result.success ? result.output : null;
}
