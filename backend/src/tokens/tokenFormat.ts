import { randomBytes } from 'node:crypto';

/** Returns 32 random URL-safe characters. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Check before a lookup: a URL can carry characters that PostgreSQL rejects, such as NUL. */
export function isWellFormedToken(text: string): boolean {
  return /^[\w-]{32}$/.test(text);
}
