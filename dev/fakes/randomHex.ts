/** Not cryptographically secure: Hermes has no `crypto`, and the values only identify fakes. */
export function createRandomHex(digitCount: number): string {
  return Array.from({ length: digitCount }, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );
}
