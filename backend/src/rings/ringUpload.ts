import { MAX_PHOTO_BYTES } from '@dingdot/contract/limits';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../core/apiError';
import { MAX_NOTE_BYTES, type RingRequest } from './ringService';

const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;
/** The total for all uploads of one process. A photo that does not fit is dropped. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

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

async function readPhoto(part: MultipartFile, reserveBytes: (byteCount: number) => boolean) {
  let chunks: Buffer[] | undefined = [];
  // A dropped photo is still read to its end, because the note may follow it.
  for await (const chunk of part.file as AsyncIterable<Buffer>) {
    assertUploadSize(part.file.bytesRead);
    if (chunks && part.file.bytesRead <= MAX_PHOTO_BYTES && reserveBytes(chunk.length)) {
      chunks.push(chunk);
    } else {
      chunks = undefined;
    }
  }
  return chunks && Buffer.concat(chunks);
}

async function readUpload(request: FastifyRequest, reserveBytes: (byteCount: number) => boolean) {
  const upload: Upload = {};
  for await (const part of request.parts()) {
    if (part.fieldname === 'note' && part.type === 'field' && typeof part.value === 'string') {
      upload.note = part.value;
    } else if (part.fieldname === 'photo' && part.type === 'file') {
      upload.photo = await readPhoto(part, reserveBytes);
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

export function createUploadReader() {
  let bufferedBytes = 0;

  /** Reads a multipart ring. Its photo counts as buffered until `operation` settles. */
  return async function withUpload<T>(
    request: FastifyRequest,
    operation: (upload: Upload) => Promise<T>,
  ): Promise<T> {
    assertUploadSize(Number(request.headers['content-length'] ?? 0));

    let reservedBytes = 0;
    function reserveBytes(byteCount: number): boolean {
      if (bufferedBytes + byteCount > MAX_BUFFERED_BYTES) return false;
      bufferedBytes += byteCount;
      reservedBytes += byteCount;
      return true;
    }

    try {
      return await operation(await readUpload(request, reserveBytes).catch(throwUploadError));
    } finally {
      bufferedBytes -= reservedBytes;
    }
  };
}
