import {
  FIRST_CHOICES,
  NEW_INSTITUTION,
  type Institution,
} from '@vereda/domain/records/institution';
import {PREPARED} from '../platform/database/statements';
import {EVERYONE} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';

export async function readInstitution({db}: Reader): Promise<Institution> {
  const {settings} = await db
    .selectFrom('institution')
    .select('settings')
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  const unchosen = FIRST_CHOICES.filter(name => !(name in settings));
  return {...NEW_INSTITUTION, ...settings, unchosen};
}

export async function saveInstitution(
  tx: Transaction,
  changes: Partial<Institution>,
) {
  await tx.db
    .updateTable('institution')
    .set(eb => ({settings: eb('settings', '||', changes)}))
    .execute();
  const institution = await readInstitution(tx);
  tx.feed.publish(EVERYONE, 'institution', institution.id);
  return institution;
}
