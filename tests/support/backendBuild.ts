import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function buildBackend() {
  execFileSync('npm', ['run', 'build'], { cwd: REPOSITORY_DIRECTORY, stdio: 'pipe' });
}
