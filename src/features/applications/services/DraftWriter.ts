import type {Application, Attachment} from '@vereda/domain/records/application';
import type {Point} from '@vereda/domain/records/values';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';
import type {AttachmentsPort, FormDraft} from '@features/forms';
import {refusedBefore, rivalOf} from '@features/applicants/services/standing';
import {heldDraft} from './commands';

/** Carries an open form into its record, for as long as that record is a draft. */
export class DraftWriter {
  /** Files whose field may be hidden now, which the server then forgets. */
  private readonly seen = new Map<string, Attachment>();

  readonly files: AttachmentsPort = {
    save: async (kind, bytes) => {
      const file = await this.workspace.attachments.add(this.id, kind, bytes);
      this.seen.set(file.id, file);
      return file.id;
    },
    load: async id => {
      const file = this.attachment(id);
      return file && this.workspace.attachments.read(file);
    },
  };

  constructor(
    private readonly workspace: Workspace,
    private readonly id: string,
  ) {}

  /** Throws when the phone cannot store it. */
  save(form: FormDraft) {
    const {records} = this.workspace;
    const held = this.held();
    if (held?.status === 'draft') {
      records.save('application', this.filled(held, form), {canWait: true});
    }
  }

  submit(form: FormDraft, place: Point | undefined) {
    const {records, clock} = this.workspace;
    const held = heldDraft(this.workspace, this.id);
    if (rivalOf(records, held)) {
      throw new Refusal('already_replaced');
    }
    records.save('application', {
      ...this.filled(held, form),
      status: 'queued',
      submittedAt: clock.stamp(),
      submitLat: place?.lat,
      submitLng: place?.lng,
      step: undefined,
      typed: undefined,
    });
    for (const {id} of refusedBefore(records, held)) {
      records.remove('application', id);
    }
  }

  isOnlyOnPhone(attachmentId: string) {
    return !this.attachment(attachmentId)?.remoteKey;
  }

  private held() {
    return this.workspace.records.get('application', this.id);
  }

  private attachment(id: string) {
    return (
      this.held()?.attachments.find(file => file.id === id) ?? this.seen.get(id)
    );
  }

  private filled(held: Application, {attachmentIds, ...entries}: FormDraft) {
    for (const file of held.attachments) {
      this.seen.set(file.id, {...file, remoteKey: undefined});
    }
    const attachments = attachmentIds.flatMap(id => this.attachment(id) ?? []);
    return {...held, ...entries, attachments};
  }
}
