import {z} from 'zod';
import {CoreError, type JournalEntry} from '../adapter';
import {withId, type Fineract} from './api';

const PAGE_SIZE = 100;
const AWAITING_APPROVAL = {id: '2', name: 'Awaiting Approval'};

const commandSchema = withId.extend({
  processingResult: z.string().nullish(),
  commandAsJson: z.string().nullish(),
});
const pageSchema = z.object({pageItems: z.array(commandSchema)});

/** How a write is told from others in Fineract's audit trail. */
export interface CommandMark {
  entity: string;
  /** Text that this write's body holds and no other does. */
  marker: string;
  /** Text that it shares with the writes that it must not be added to. */
  rivalMarker?: string;
}

export const rivalIsHeld = (commandId?: number) =>
  new CoreError(
    'original_has_account',
    `Another version of it awaits a checker as command ${commandId}`,
  );

/**
 * Reads /audits, since /makercheckers silently leaves out whatever the API
 * user may not approve, and that user should approve nothing.
 */
export async function searchHeldCommands(
  fineract: Fineract,
  {entity, marker, rivalMarker = marker}: CommandMark,
) {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const {pageItems} = await fineract.get(pageSchema, '/audits', {
      entityName: entity,
      status: AWAITING_APPROVAL.id,
      includeJson: 'true',
      paged: 'true',
      limit: String(PAGE_SIZE),
      offset: String(offset),
    });
    const held = pageItems.find(item =>
      item.commandAsJson?.includes(rivalMarker),
    );
    if (held || pageItems.length < PAGE_SIZE) {
      return held && {id: held.id, ours: held.commandAsJson?.includes(marker)};
    }
  }
}

/** What the checker has made of a write that maker-checker held. */
export async function readHeldCommand(
  fineract: Fineract,
  {heldAs}: JournalEntry,
  {marker}: CommandMark,
) {
  const command = await fineract.find(commandSchema, `/audits/${heldAs}`);
  return {
    ours: command?.commandAsJson?.includes(marker) ?? true,
    waiting: command?.processingResult === AWAITING_APPROVAL.name,
    // A checker may also delete a command to turn it down.
    turnedDown: !command || command.processingResult === 'Rejected',
  };
}
