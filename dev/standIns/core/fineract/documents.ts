import {Response} from 'undici';
import {z} from 'zod';
import type {Call} from '../faultyServer';
import type {Ledger} from './ledger';
import {ok, refuse, type Route} from './protocol';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const FORMATS: Record<string, {magic: string; name: RegExp}> = {
  'image/jpeg': {magic: 'ffd8ff', name: /\.jpe?g$/},
  'image/png': {magic: '89504e', name: /\.png$/},
};

const caption = z.string().min(1).max(250);
const captionsSchema = z.object({name: caption, description: caption});

/** As in Fineract 1.16, nothing about a document is unique and keys are ignored. */
export function documentRoutes(ledger: Ledger): Route[] {
  const {documents} = ledger;

  const accountId = (kind: string, id: string) =>
    ledger.accounts.find(a => a.kind === kind && a.id === Number(id))?.id ??
    refuse(404, 'error.msg.entity.id.invalid');

  async function upload({headers, body}: Call, kind: string, owner: string) {
    if (!headers['content-length']) {
      refuse(400, 'validation.msg.fileUpload.Content-Length.cannot.be.blank');
    }
    const form = await new Response(body, {
      headers: {'content-type': headers['content-type'] ?? ''},
    }).formData();
    const file = form.get('file');
    const captions = captionsSchema.safeParse(Object.fromEntries(form));
    if (!file || typeof file === 'string' || !captions.success) {
      refuse(400, 'validation.msg.document.cannot.be.blank');
    }
    const bytes = Buffer.from(await file.arrayBuffer());
    const format = FORMATS[file.type];
    if (
      bytes.length > MAX_FILE_BYTES ||
      bytes.toString('hex', 0, 3) !== format?.magic ||
      !format.name.test(file.name)
    ) {
      refuse(403, 'error.msg.document.content.not.allowed');
    }
    const id = ledger.nextId();
    documents.push({
      id,
      accountId: accountId(kind, owner),
      name: captions.data.name,
      bytes,
    });
    return ok({resourceId: id});
  }

  return [
    [/^POST \/(loans|savings)\/(\d+)\/documents$/, upload],
    [
      /^GET \/(loans|savings)\/(\d+)\/documents$/,
      (_, kind, owner) =>
        ok(
          documents
            .filter(document => document.accountId === accountId(kind, owner))
            .map(({id, name}) => ({id, name})),
        ),
    ],
    [
      /^DELETE \/(?:loans|savings)\/\d+\/documents\/(\d+)$/,
      (_, id) => {
        const index = documents.findIndex(d => d.id === Number(id));
        if (index < 0) {
          refuse(404, 'error.msg.document.id.invalid');
        }
        documents.splice(index, 1);
        return ok({resourceId: Number(id)});
      },
    ],
  ];
}
