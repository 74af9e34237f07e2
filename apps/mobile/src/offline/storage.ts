import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

/** Android reads about 2 MB per key, and a character takes up to 3 bytes. */
const maxChunkLength = 500_000;

function getChunkKey(key: string, chunkIndex: number) {
  return `${key}#${chunkIndex}`;
}

/** Never splits a surrogate pair, whose halves would not survive encoding as UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair = (text.codePointAt(start + maxChunkLength - 1) ?? 0) > 0xffff;
    const end = start + maxChunkLength + (endsInsidePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores a value of any size as JSON. The key itself holds the number of chunks. */
export async function writeStored(key: string, value: unknown): Promise<void> {
  const chunks = splitIntoChunks(JSON.stringify(value));
  await AsyncStorage.multiSet([
    ...chunks.map((chunk, index): [string, string] => [getChunkKey(key, index), chunk]),
    [key, String(chunks.length)],
  ]);
}

/** Returns undefined for a value that is missing, damaged or not of the schema. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const chunkCount = Number(await AsyncStorage.getItem(key));
    if (chunkCount === 0) return undefined;
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    const chunks = await AsyncStorage.multiGet(chunkKeys);
    return schema.parse(JSON.parse(chunks.map(([, chunk]) => chunk).join("")));
  } catch {
    return undefined;
  }
}

export async function removeStored(keyPrefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
