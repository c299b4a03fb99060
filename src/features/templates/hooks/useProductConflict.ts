import {useEntry} from '@core/hooks';
import type {Product} from '@vereda/domain/records/product';

/** The colleague's version, when the server has refused this phone's for it. */
export function useProductConflict({id}: Product) {
  const {item, theirs} = useEntry('product', id) ?? {};
  return item?.lastError === 'edit_conflict'
    ? (theirs as Product | undefined)
    : undefined;
}
