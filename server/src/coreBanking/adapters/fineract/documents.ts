import {z} from 'zod';
import {CoreError, type CoreDocument} from '../adapter';
import {refusalError, withId, type Fineract} from './api';

const documentsSchema = z.array(withId.extend({name: z.string().nullish()}));

async function upload(
  fineract: Fineract,
  path: string,
  document: CoreDocument,
) {
  const {bytes, contentType} = await document.read();
  const form = new FormData();
  form.set('name', document.id);
  form.set('description', document.label || document.kind);
  form.set(
    'file',
    new Blob([bytes], {type: contentType}),
    `${document.id}.${contentType.replace('image/', '')}`,
  );
  // Encoded first, since Fineract needs a Content-Length.
  const encoded = new Response(form);
  const reply = await fineract.send({
    method: 'POST',
    path,
    headers: Object.fromEntries(encoded.headers),
    bytes: new Uint8Array(await encoded.arrayBuffer()),
  });
  if (!reply.ok) {
    throw refusalError(reply);
  }
}

/**
 * Nothing makes an upload unique in Fineract, so each is named by its
 * attachment's id, and the extra copy that a slow upload leaves is deleted.
 */
export async function ensureDocuments(
  fineract: Fineract,
  path: string,
  documents: CoreDocument[],
) {
  if (documents.length === 0) {
    return;
  }
  const before = await fineract.get(documentsSchema, path);
  for (const document of documents) {
    if (!before.some(({name}) => name === document.id)) {
      await upload(fineract, path, document);
    }
  }

  const after = await fineract.get(documentsSchema, path);
  for (const document of documents) {
    const [kept, ...extras] = after
      .filter(({name}) => name === document.id)
      .sort((a, b) => a.id - b.id);
    if (!kept) {
      throw new CoreError(
        'core_unavailable',
        `GET ${path}: an upload is missing`,
      );
    }
    for (const {id} of extras) {
      const reply = await fineract.send({
        method: 'DELETE',
        path: `${path}/${id}`,
      });
      if (!reply.ok) {
        throw refusalError(reply);
      }
    }
  }
}
