import {foldText} from './search';

interface Named {
  id?: string;
  name: string;
}

const lettersOf = (name: string) => foldText(name).replace(/ /g, '');

/** Whether another record has this one's name, but for case, accents and spaces. */
export const isNameTaken = ({id, name}: Named, records: readonly Named[]) =>
  records.some(
    other => other.id !== id && lettersOf(other.name) === lettersOf(name),
  );
