import {z} from 'zod';

/** POST takes a piece as raw bytes; GET with an id appended gives the file. */
export const ATTACHMENTS_PATH = '/attachments';

/** Small enough to cross a 50 kbit/s link within one call's time-out. */
export const PIECE_BYTES = 64 * 1024;

export const PIECE_HEADERS = {
  id: 'x-attachment-id',
  applicationId: 'x-application-id',
  offset: 'x-attachment-offset',
  /** Of the whole file, as is the checksum (in hex). */
  size: 'x-attachment-size',
  sha256: 'x-attachment-sha256',
} as const;

/**
 * How many bytes the server holds. A piece at any other offset is not stored,
 * and gets the same reply, so that the sender resumes from there.
 */
export const pieceReplySchema = z.object({received: z.int().min(0)});

export const pieceHeaders = (
  piece: Record<keyof typeof PIECE_HEADERS, string | number>,
) =>
  Object.fromEntries(
    Object.entries(piece).map(([name, value]) => [
      PIECE_HEADERS[name as keyof typeof piece],
      String(value),
    ]),
  );
