import { readFile } from 'node:fs/promises';
import type { z } from 'zod';

export async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot load ${filePath}`, { cause: error });
  }
}
