import {createStore} from 'zustand/vanilla';
import {isDecided} from '@vereda/domain/applications/status';
import {
  MAX_ATTACHMENT_BYTES,
  type Attachment,
} from '@vereda/domain/records/application';
import {SECOND_MS} from '@vereda/domain/time/units';
import {PIECE_BYTES} from '@vereda/domain/wire/attachments';
import {Refusal} from '@vereda/domain/wire/errors';
import {codeOf, Fault} from '../Fault';
import type {Delivery} from '../records/entry';
import type {SyncContext} from './context';
import {afterFailure, costsAnAttempt, isDefinite, isDue} from './delivery';

// A link that carries a piece this quickly has room for larger ones.
const QUICK_PIECE_MS = SECOND_MS;
// A file counts as unsent until the server's record confirms it, so it is not sent again at once.
const CONFIRMED_WITHIN_MS = 25 * SECOND_MS;

export type Upload = Delivery & {sentBytes: number};
const NOT_STARTED: Upload = {attempts: 0, sentBytes: 0};

/** Photos and signatures: sealed on the phone, sent in pieces, fetched again when needed. */
export class Attachments {
  readonly uploads = createStore<Record<string, Upload | undefined>>(
    () => ({}),
  );
  private pieceBytes = PIECE_BYTES;

  constructor(private readonly context: SyncContext) {}

  /** Seals a new file. The caller then lists the result in its application. */
  async add(
    applicationId: string,
    kind: Attachment['kind'],
    file: Uint8Array,
  ): Promise<Attachment> {
    const id = this.context.device.ciphers.randomUuid();
    await this.context.files.write(id, file);
    return {id, applicationId, kind, localUri: id, bytes: file.length};
  }

  /** Puts a retaken file in the place of one that was lost after Submit. */
  async retake({id}: Attachment, file: Uint8Array) {
    await this.context.files.remove(id);
    await this.context.files.write(id, file);
    this.uploads.setState({[id]: undefined});
  }

  /** From the phone, or else from the server. Undefined when neither has it. */
  async read(attachment: Attachment) {
    const {files, api} = this.context;
    return (
      (await files.read(attachment.id)) ??
      (attachment.remoteKey ? api.fetchAttachment(attachment) : undefined)
    );
  }

  /** After a restore, a file may be left only in the core. Its decision ends the wait for it. */
  unsent() {
    const {records, user, files} = this.context;
    const {id} = user();
    return records
      .all('application')
      .filter(({agentId}) => agentId === id)
      .flatMap(({status, coreRef, attachments}) => {
        const isInCore = Boolean(coreRef) || status === 'declined';
        return attachments.filter(
          file => !file.remoteKey && (!isInCore || files.has(file.id)),
        );
      });
  }

  uploadOf(id: string) {
    return this.uploads.getState()[id] ?? NOT_STARTED;
  }

  skipBackoff() {
    for (const id of Object.keys(this.uploads.getState())) {
      // What was forbidden is allowed once the user is an agent again.
      const {isRefused, lastError} = this.uploadOf(id);
      this.update(id, {
        nextAt: 0,
        isRefused: isRefused && lastError !== 'forbidden',
      });
    }
  }

  /** Sends the files of applications that the server has acknowledged. */
  async sendDue(onSent: () => void) {
    const {records, clock, device, api} = this.context;
    for (const attachment of this.unsent()) {
      const {id, applicationId} = attachment;
      if (
        api.isClosed ||
        records.entry('application', applicationId)?.item ||
        !isDue(this.uploadOf(id), clock.now())
      ) {
        continue;
      }
      try {
        await this.send(attachment);
        this.update(id, {
          attempts: 0,
          lastError: undefined,
          nextAt: clock.now() + CONFIRMED_WITHIN_MS,
        });
        onSent();
      } catch (error) {
        this.pieceBytes = PIECE_BYTES;
        const code = codeOf(error);
        if (!costsAnAttempt(code)) {
          return;
        }
        const isRefused =
          code === 'file_lost' ||
          (error instanceof Refusal && isDefinite(error.code));
        this.update(id, {
          ...afterFailure(this.uploadOf(id), code, clock.now()),
          isRefused,
        });
        device.crashes.report(`upload.${code}`);
      }
    }
  }

  /** Files leave the phone once the server has them and the core has decided. */
  purge() {
    const needed = this.context.records
      .all('application')
      .flatMap(({status, attachments}) =>
        attachments.filter(({remoteKey}) => !remoteKey || !isDecided(status)),
      );
    return this.context.files.keepOnly(new Set(needed.map(({id}) => id)));
  }

  private async send({id, applicationId}: Attachment) {
    const {files, api, device} = this.context;
    const file = await files.read(id);
    if (!file) {
      throw new Fault('file_lost');
    }
    const size = file.length;
    const sha256 = device.ciphers.toText(device.ciphers.sha256(file), 'hex');
    for (
      let offset = this.uploadOf(id).sentBytes % size, isWhole = false;
      !isWhole;
    ) {
      const startedAt = device.clock.now();
      const piece = file.slice(offset, offset + this.pieceBytes);
      const received = await api.sendPiece(
        {id, applicationId, offset, size, sha256},
        piece,
      );
      const isQuick =
        device.clock.now() - startedAt < QUICK_PIECE_MS &&
        piece.length === this.pieceBytes;
      this.pieceBytes = Math.min(
        this.pieceBytes * (isQuick ? 4 : 1),
        MAX_ATTACHMENT_BYTES,
      );
      // The server takes nothing at its own offset only when it already holds a whole file.
      isWhole = received >= size || received === offset;
      offset = received;
      this.update(id, {sentBytes: received});
    }
  }

  private update(id: string, changes: Partial<Upload>) {
    this.uploads.setState({[id]: {...this.uploadOf(id), ...changes}});
  }
}
