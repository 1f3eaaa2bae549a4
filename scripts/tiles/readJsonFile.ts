import {readFileSync} from 'node:fs';

export function readJsonFile<Content>(filePath: string): Content {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath))) as Content;
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as JSON: ${String(error)}`, {cause: error});
  }
}
