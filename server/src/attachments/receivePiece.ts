import {hash} from 'node:crypto';
import {MAX_ATTACHMENT_BYTES} from '@vereda/domain/records/application';
import {Refusal} from '@vereda/domain/wire/errors';
import {
  lockApplication,
  recordStep,
  type LockedApplication,
} from '../applications/progress';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {
  addPiece,
  dropPieces,
  imageTypeOf,
  isWhole,
  listAttachments,
  readFile,
} from './files';

interface Piece {
  id: string;
  applicationId: string;
  offset: number;
  size: number;
  sha256: string;
  bytes: Buffer;
}

function checkBounds({offset, size, bytes}: Piece) {
  if (size > MAX_ATTACHMENT_BYTES) {
    throw new Refusal('too_large', 'An attachment may be 1 MB at most.');
  }
  if (bytes.length === 0 || offset + bytes.length > size) {
    throw new Refusal(
      'attachment_damaged',
      'The piece is empty, or runs past the file’s size.',
    );
  }
}

function checkFile(file: Buffer, sha256: string) {
  if (hash('sha256', file) !== sha256) {
    return new Refusal('attachment_damaged');
  }
  if (!imageTypeOf(file)) {
    return new Refusal(
      'unsupported_type',
      'An attachment must be a JPEG or a PNG.',
    );
  }
}

async function noteArrival(
  tx: Transaction,
  application: LockedApplication,
  isLast: boolean,
) {
  const {id, agentId, status} = application;
  tx.feed.publish(
    agentId,
    'application',
    id,
    status === 'draft' ? 'private' : 'shared',
  );
  if (isLast && status === 'submitted') {
    await recordStep(tx, application, 'attachmentsReceived');
    tx.enqueue('qualify', {applicationId: id});
  }
}

/**
 * Gives how many bytes are now held. A file that fails its checks is returned as a
 * refusal, not thrown, so that dropping its pieces is committed.
 */
export async function receivePiece(
  tx: Transaction,
  viewer: Viewer,
  piece: Piece,
): Promise<number | Refusal> {
  checkBounds(piece);
  const {id, applicationId, offset, size, bytes} = piece;
  const application = await lockApplication(tx, applicationId);
  if (application && application.agentId !== viewer.id) {
    throw new Refusal('forbidden');
  }
  if (!application?.key) {
    throw new Refusal(application ? 'erased' : 'missing_parent');
  }
  const listed = await listAttachments(tx, applicationId);
  const attachment = listed.find(candidate => candidate.id === id);
  if (!attachment) {
    throw new Refusal(
      'missing_parent',
      'The application does not list this attachment.',
    );
  }
  if (isWhole(attachment)) {
    return attachment.received;
  }

  // Another size means that the agent retook a lost photo, so it starts over.
  const held = size === attachment.bytes ? attachment.received : 0;
  if (offset !== held) {
    return held;
  }
  if (held < attachment.received) {
    await dropPieces(tx, id);
  }
  const isLastPiece = offset + bytes.length === size;
  const refusal = isLastPiece
    ? checkFile(
        Buffer.concat([await readFile(tx, application.key, id), bytes]),
        piece.sha256,
      )
    : undefined;
  const received = refusal ? 0 : offset + bytes.length;
  await (refusal
    ? dropPieces(tx, id)
    : addPiece(tx, application.key, id, offset, bytes));
  await tx.db
    .updateTable('attachments')
    .set({bytes: size, received})
    .where('id', '=', id)
    .execute();
  if (received === size) {
    await noteArrival(
      tx,
      application,
      listed.every(other => other.id === id || isWhole(other)),
    );
  }
  return refusal ?? received;
}
