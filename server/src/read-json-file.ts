import { readFile } from 'node:fs/promises';
import type { z } from 'zod';

export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new Error(`Cannot load ${filePath}`, { cause: error });
  }
}
