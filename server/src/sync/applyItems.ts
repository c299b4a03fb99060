import {
  ENTITIES,
  parentsFirst,
  type AnyRecord,
  type Entity,
} from '@vereda/domain/sync/entities';
import {correctStamps, type ClockReadings} from '@vereda/domain/sync/stamps';
import {Refusal} from '@vereda/domain/wire/errors';
import {
  syncItemSchema,
  type SyncItem,
  type SyncResult,
} from '@vereda/domain/wire/sync';
import {sql} from 'kysely';
import {z} from 'zod';
import {invalidRequest} from '../platform/http/refusals';
import type {Apply, Services} from '../platform/subject';
import type {Viewer} from '../platform/viewer';

interface Edit {
  entity: Entity;
  op: SyncItem['op'];
  record: {id: string};
}

type Verdict = Omit<SyncResult, 'id'>;

const itemSchema = z.compile(syncItemSchema);
const recordSchemas: {[E in Entity]?: z.ZodType<AnyRecord>} = {};
const recordSchema = (entity: Entity) =>
  (recordSchemas[entity] ??= z.compile(ENTITIES[entity].schema));

function readEdit(
  sent: unknown,
  viewer: Viewer,
  clocks: ClockReadings,
): Edit | Refusal {
  const item = itemSchema.safeParse(sent);
  if (item.error) {
    return invalidRequest(item.error);
  }
  const {entity, entityId, op, data} = item.data;
  const {writers} = ENTITIES[entity];
  if (!writers.includes(viewer.role)) {
    return new Refusal(
      'forbidden',
      writers.length > 0
        ? undefined
        : 'This entity changes only through its own routes, which /openapi.json lists.',
    );
  }
  if (op === 'delete') {
    return {entity, op, record: {id: entityId}};
  }
  const record = recordSchema(entity).safeParse(data);
  if (record.error) {
    return invalidRequest(record.error);
  }
  if (record.data.id !== entityId) {
    return new Refusal('invalid_request', 'entityId: Must be the record’s id');
  }
  return {entity, op, record: correctStamps(record.data, clocks)};
}

/** Parents first, in sets that one handler takes at once: a record stands once in each. */
function toSets(edits: Edit[]) {
  const sets: (Omit<Edit, 'record'> & {edits: Map<string, Edit>})[] = [];
  for (const edit of edits.toSorted(parentsFirst)) {
    const {entity, op, record} = edit;
    const last = sets.at(-1);
    if (
      last?.entity === entity &&
      last.op === op &&
      !last.edits.has(record.id)
    ) {
      last.edits.set(record.id, edit);
    } else {
      sets.push({entity, op, edits: new Map([[record.id, edit]])});
    }
  }
  return sets;
}

const applyTogether = (services: Services, viewer: Viewer, batch: Edit[]) =>
  services.write(
    async tx => {
      const refused: [Edit, Verdict][] = [];
      for (const {entity, op, edits} of toSets(batch)) {
        const apply = services.entities[entity]?.[op] as
          Apply<Edit['record']> | undefined;
        const refusals = await apply?.(
          tx,
          viewer,
          Array.from(edits.values(), edit => edit.record),
        );
        for (const [id, edit] of edits) {
          const refusal = refusals
            ? refusals.get(id)
            : new Refusal('invalid_request', `op: Cannot ${op} this entity`);
          if (refusal) {
            refused.push([edit, refusal]);
          }
        }
      }
      return refused;
    },
    {byIndex: true},
  );

/** Halves a batch that fails, until the edit at fault fails alone. */
async function applyEdits(
  services: Services,
  viewer: Viewer,
  edits: Edit[],
): Promise<[Edit, Verdict][]> {
  try {
    return edits.length > 0 ? await applyTogether(services, viewer, edits) : [];
  } catch (err) {
    // With the database down no edit is at fault, so the whole call fails.
    await sql`select`.execute(services.db);
    if (edits.length === 1) {
      services.log.error({err}, 'sync item failed');
      return edits.map(edit => [edit, new Refusal('internal')]);
    }
    const ordered = edits.toSorted(parentsFirst);
    const middle = Math.ceil(edits.length / 2);
    return [
      ...(await applyEdits(services, viewer, ordered.slice(0, middle))),
      ...(await applyEdits(services, viewer, ordered.slice(middle))),
    ];
  }
}

export async function applyItems(
  services: Services,
  viewer: Viewer,
  {items, sentAt}: {items: unknown[]; sentAt?: string},
): Promise<SyncResult[]> {
  const serverMs = services.clock.now();
  const clocks = {serverMs, phoneMs: sentAt ? Date.parse(sentAt) : serverMs};
  const sentIds: unknown[] = items.map(item => Object(item).id);
  // Emptied, or the request would hold each record twice while it waits.
  const readings = items.splice(0).map(item => readEdit(item, viewer, clocks));
  const edits = readings.filter(
    (reading): reading is Edit => !(reading instanceof Refusal),
  );
  const refused = new Map(await applyEdits(services, viewer, edits));

  return readings.map((reading, index) => {
    const sentId = sentIds[index];
    const id = typeof sentId === 'string' ? sentId : '';
    const refusal = reading instanceof Refusal ? reading : refused.get(reading);
    if (!refusal) {
      return {id, status: 200};
    }
    const {status, code, message, data} = refusal;
    return {id, status, code, message, data};
  });
}
