import type {Product} from '@vereda/domain/records/product';
import {isEqual} from './isEqual';

/** What is kept or given up as one. A code means nothing without its connection. */
const PARTS = {
  name: ({name}) => ({name}),
  type: ({type}) => ({type}),
  active: ({active}) => ({active}),
  core: ({connectionId, coreProductCode}) => ({connectionId, coreProductCode}),
  rate: ({rate}) => ({rate}),
  approval: ({autoApproveUpTo}) => ({autoApproveUpTo}),
} satisfies Record<string, (product: Product) => Partial<Product>>;

export type ProductPart = keyof typeof PARTS;

export const differingParts = (mine: Product, theirs: Product) =>
  (Object.keys(PARTS) as ProductPart[]).filter(
    part => !isEqual(PARTS[part](mine), PARTS[part](theirs)),
  );

export const withParts = (
  theirs: Product,
  mine: Product,
  kept: ProductPart[],
) => kept.reduce((merged, part) => ({...merged, ...PARTS[part](mine)}), theirs);
