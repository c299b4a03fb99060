import type {Tables} from '../platform/database/connect';
import {open, seal} from '../platform/sealing/seal';
import type {Reader, Transaction} from '../platform/transaction';

const SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

export const IMAGE_TYPES = Object.keys(SIGNATURES);

/** A file's type by its first bytes, whatever its sender says. */
export const imageTypeOf = (file: Buffer) =>
  Object.entries(SIGNATURES).find(([, start]) =>
    start.equals(file.subarray(0, start.length)),
  )?.[0];

export type Listed = Omit<Tables['attachments'], 'applicationId'>;

export const isWhole = ({received, bytes}: Listed) => received === bytes;

export const listAttachments = (tx: Transaction, applicationId: string) =>
  tx.db
    .selectFrom('attachments')
    .select(['id', 'kind', 'bytes', 'received'])
    .where('applicationId', '=', applicationId)
    .orderBy('id')
    .execute();

const labelOf = (attachmentId: string, position: number) =>
  `attachment/${attachmentId}/${position}`;

export async function addPiece(
  tx: Transaction,
  key: Buffer,
  attachmentId: string,
  position: number,
  piece: Buffer,
) {
  await tx.db
    .insertInto('attachmentPieces')
    .values({
      attachmentId,
      position,
      sealed: seal(key, piece, labelOf(attachmentId, position)),
    })
    .execute();
}

export async function dropPieces(tx: Transaction, attachmentId: string) {
  await tx.db
    .deleteFrom('attachmentPieces')
    .where('attachmentId', '=', attachmentId)
    .execute();
}

/** As much of a file as has arrived, opened with its applicant's key. */
export async function readFile(
  {db}: Reader,
  key: Buffer,
  attachmentId: string,
) {
  const pieces = await db
    .selectFrom('attachmentPieces')
    .select(['position', 'sealed'])
    .where('attachmentId', '=', attachmentId)
    .orderBy('position')
    .execute();
  return Buffer.concat(
    pieces.map(({position, sealed}) =>
      open(key, sealed, labelOf(attachmentId, position)),
    ),
  );
}
