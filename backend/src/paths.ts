import { fileURLToPath } from 'node:url';

// Relative to this file in src/, and equally to the bundle in dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const PAGE_ASSETS_FILE = fileURLToPath(new URL('../dist/pageAssets.json', import.meta.url));
