import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

import type { PageAssets } from './pageAssets';

const SOURCE_DIRECTORY = import.meta.dirname;
const BROWSER_TARGETS = ['safari15', 'chrome90', 'firefox90'];

async function bundleFile(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: [entryPoint],
    target: BROWSER_TARGETS,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text.trim()).join('');
}

async function readTemplates(): Promise<PageAssets['templates']> {
  const directory = join(SOURCE_DIRECTORY, 'templates');
  const templates: PageAssets['templates'] = {};
  for (const fileName of await readdir(directory)) {
    templates[basename(fileName, '.eta')] = await readFile(join(directory, fileName), 'utf8');
  }
  return templates;
}

/** Runs in the build, the dev server and tests. The production backend reads the stored result. */
export async function compilePageAssets(): Promise<PageAssets> {
  const [templates, visitorScript, visitorStyles, articleStyles] = await Promise.all([
    readTemplates(),
    bundleFile('browser/main.ts'),
    bundleFile('styles/visitor.css'),
    bundleFile('styles/article.css'),
  ]);
  return { templates, visitorScript, visitorStyles, articleStyles };
}
