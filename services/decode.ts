import { is } from 'valibot';
import type { GenericSchema } from 'valibot';

/** The record in `text`, or undefined when it is not whole JSON of the right shape. */
export function decode<T>(schema: GenericSchema<T>, text: string): T | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return is(schema, value) ? value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
