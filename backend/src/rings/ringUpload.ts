import { MAX_PHOTO_BYTES } from '@dingdot/contract/limits';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../core/apiError';
import { MAX_NOTE_BYTES, type RingRequest } from './ringService';
import type { Reservation } from './uploadBudget';

const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;

export const MULTIPART_LIMITS = {
  files: 1,
  parts: 4,
  // The parser truncates at these sizes. The extra byte shows that a part is too long.
  fileSize: MAX_UPLOAD_BYTES + 1,
  fieldSize: MAX_NOTE_BYTES + 1,
};

type Upload = Pick<RingRequest, 'note' | 'photo'>;

function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError('payload_too_large', `body: exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
}

async function readPhoto({ file }: MultipartFile, reservation: Reservation | null) {
  let chunks: Buffer[] | undefined = [];
  // A dropped photo is still read to its end, because the note may follow it.
  for await (const chunk of file as AsyncIterable<Buffer>) {
    assertUploadSize(file.bytesRead);
    if (chunks && file.bytesRead <= MAX_PHOTO_BYTES && reservation?.tryGrow(chunk.length)) {
      chunks.push(chunk);
    } else {
      chunks = undefined;
      reservation?.release();
    }
  }
  return chunks && Buffer.concat(chunks);
}

async function readParts(request: FastifyRequest, reservation: Reservation | null) {
  const upload: Upload = {};
  for await (const part of request.parts()) {
    if (part.fieldname === 'note' && part.type === 'field' && typeof part.value === 'string') {
      upload.note = part.value;
    } else if (part.fieldname === 'photo' && part.type === 'file') {
      upload.photo = await readPhoto(part, reservation);
    } else {
      throw new ApiError('invalid_request', 'body: only a note field and a photo file are allowed');
    }
  }
  return upload;
}

/** The parser reports a malformed or truncated body with an error that has no status. */
function throwUploadError(error: unknown): never {
  const hasStatus = error instanceof Error && 'statusCode' in error;
  if (error instanceof ApiError || (hasStatus && error.statusCode === 413)) throw error;
  throw new ApiError('invalid_request', 'body: is not complete multipart form data');
}

/** Reads a multipart ring. The photo is dropped if `reservation` is null or cannot hold it. */
export function readUpload(
  request: FastifyRequest,
  reservation: Reservation | null,
): Promise<Upload> {
  assertUploadSize(Number(request.headers['content-length'] ?? 0));
  return readParts(request, reservation).catch(throwUploadError);
}
