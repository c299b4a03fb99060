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
  /** Where it is more than the usual 1 MB. */
  maxBodyBytes?: number;
  reply: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declaration: E) =>
  declaration;

export type InputOf<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** An endpoint's path with its parameters and query filled in. */
export function pathOf<E extends Endpoint>({path}: E, input: InputOf<E>) {
  const {params = {}, query = {}} = input as Partial<
    Record<'params' | 'query', Record<string, unknown>>
  >;
  const encode = (value: unknown) => encodeURIComponent(String(value));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&');
  return (
    path.replace(/:(\w+)/g, (_, name: string) => encode(params[name])) +
    (search && `?${search}`)
  );
}
