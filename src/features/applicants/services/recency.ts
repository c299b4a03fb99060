import type {Application} from '@vereda/domain/records/application';

/** When an application was submitted, or a draft last saved. */
export const filedAt = ({submittedAt, updatedAt}: Application) =>
  submittedAt ?? updatedAt;

export const newestFirst = <Item>(
  items: readonly Item[],
  instantOf: (item: Item) => string,
) =>
  items
    .map(item => ({item, at: instantOf(item)}))
    .sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at))
    .map(({item}) => item);
