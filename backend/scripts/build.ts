import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';

import manifest from '../package.json' with { type: 'json' };
import { PAGE_ASSETS_FILE } from '../src/paths';
import { compilePageAssets } from '../src/ring-page/compileAssets';

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Workspaces are TypeScript source and are bundled. Other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@dingdot/')),
  logLevel: 'info',
});

await writeFile(PAGE_ASSETS_FILE, JSON.stringify(await compilePageAssets()));
