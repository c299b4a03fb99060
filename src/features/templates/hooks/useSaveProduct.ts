import {useWorkspace} from '@core/hooks';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import type {Product} from '@vereda/domain/records/product';

/** Gives the product's id once it is saved. */
export function useSaveProduct() {
  const {records, newId} = useWorkspace();
  const trySaving = useTrySaving();
  return ({id = newId(), ...details}: Omit<Product, 'id'> & {id?: string}) =>
    trySaving(() => records.save('product', {...details, id})) ? id : undefined;
}
