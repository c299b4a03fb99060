export type {Format} from './createFormat';
export {FormatProvider, useFormat} from './FormatProvider';
