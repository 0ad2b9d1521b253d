import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';

/** Resolves to null when the file does not exist. */
export async function hashFile(filePath: string): Promise<string | null> {
  if (!existsSync(filePath)) return null;
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}
