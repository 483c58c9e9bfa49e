/** Reads a JSON file by its path from dev/seed/. */
import { readFileSync } from 'node:fs';

export default function readJson(relativePath) {
    return JSON.parse(readFileSync(new URL(relativePath, import.meta.url), 'utf8'));
}
