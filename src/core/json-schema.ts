import * as v from 'valibot';

/** Returns a schema for JSON text whose parsed value satisfies `schema`. */
export function createJsonSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output> {
  return v.pipe(v.string(), v.parseJson(), schema);
}
