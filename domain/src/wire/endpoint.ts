import type {z} from 'zod';

/** One JSON call, declared once: the server routes by it and the app calls it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declaration: E) =>
  declaration;

export type InputOf<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
