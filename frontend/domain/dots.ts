import type { Token } from '@dingdot/contract/schemas/tokens';

/** A dot as iCloud stores it. */
export interface DotRecord {
  id: string;
  name: string;
  locationLabel: string | null;
  status: 'active' | 'paused';
  acceptNotes: boolean;
  acceptPhotos: boolean;
  tokenVersion: number;
  createdAt: string;
  lastRingAt: string | null;
}

/** A dot as the app shows it. `token` and `ringUrl` are null exactly when it needs a code. */
export interface Dot extends Omit<DotRecord, 'status'> {
  status: DotRecord['status'] | 'needsCode';
  isPausedByDowngrade: boolean;
  token: string | null;
  ringUrl: string | null;
}

export interface DotInput {
  name: string;
  locationLabel: string;
  acceptNotes: boolean;
  acceptPhotos: boolean;
}

/** The fields of a dot that the backend does not hold. */
type PrivateFields = Pick<DotRecord, 'locationLabel' | 'lastRingAt'>;

export function convertTokenToDot(token: Token, privateFields: PrivateFields | undefined): Dot {
  return {
    id: token.dotId,
    name: token.label,
    locationLabel: privateFields?.locationLabel ?? null,
    status: token.active ? 'active' : 'paused',
    acceptNotes: token.notesAllowed,
    acceptPhotos: token.photosAllowed,
    tokenVersion: token.version,
    createdAt: token.dotCreatedAt,
    lastRingAt: privateFields?.lastRingAt ?? null,
    isPausedByDowngrade: token.pausedByDowngrade,
    token: token.token,
    ringUrl: token.ringUrl,
  };
}

export function convertDotToRecord(dot: Dot): DotRecord {
  return {
    id: dot.id,
    name: dot.name,
    locationLabel: dot.locationLabel,
    status: dot.status === 'active' ? 'active' : 'paused',
    acceptNotes: dot.acceptNotes,
    acceptPhotos: dot.acceptPhotos,
    tokenVersion: dot.tokenVersion,
    createdAt: dot.createdAt,
    lastRingAt: dot.lastRingAt,
  };
}

function sortDots(dots: Dot[]): Dot[] {
  return dots.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

/** Returns the dots, oldest first. A token overrides its record; neither needs the other. */
export function mergeDots(records: DotRecord[], tokens: Token[]): Dot[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const dotsWithToken = tokens.map((token) =>
    convertTokenToDot(token, recordsById.get(token.dotId)),
  );
  const dotsWithoutToken = records
    .filter((record) => !tokens.some((token) => token.dotId === record.id))
    .map((record): Dot => ({
      ...record,
      status: 'needsCode',
      isPausedByDowngrade: false,
      token: null,
      ringUrl: null,
    }));
  return sortDots([...dotsWithToken, ...dotsWithoutToken]);
}

export function upsertDot(dots: Dot[], dot: Dot): Dot[] {
  return sortDots([...dots.filter(({ id }) => id !== dot.id), dot]);
}

/** Returns `dot` with the later of its `lastRingAt` and `ringAt`. */
export function advanceLastRing(dot: Dot, ringAt: string | undefined): Dot {
  if (ringAt === undefined) return dot;
  return dot.lastRingAt === null || ringAt > dot.lastRingAt ? { ...dot, lastRingAt: ringAt } : dot;
}
