import {sql, type SqlBool} from 'kysely';
import {INSTITUTION_ID} from '@vereda/domain/records/institution';
import type {Entity} from '@vereda/domain/sync/entities';
import {anyOf} from '../database/rows';
import type {Viewer} from '../viewer';

// Beside these two, each user has a stream under their own id.
export const EVERYONE = INSTITUTION_ID;
export const ADMINISTRATORS = '00000000-0000-4000-8000-000000000002';

/** What a viewer reads: everyone's stream, their own, then their agents'. */
export const streamsOf = ({id, role, agentIds}: Viewer) => [
  ...new Set([EVERYONE, role === 'admin' ? ADMINISTRATORS : id, ...agentIds]),
];

/** Whether the record whose id is in a column reaches the viewer's phone. */
export const reaches = (
  viewer: Viewer,
  entity: Entity,
  idColumn: string,
) => sql<SqlBool>`exists (
  select from feed held
  where held.entity_id = ${sql.ref(idColumn)} and held.entity = ${entity}
    and held.stream = ${anyOf(streamsOf(viewer))}
    and (held.state = 'shared' or held.state = 'private' and held.stream = ${viewer.id})
)`;
