/** Something that happened to a record. A supervisor's later note on it deals with it. */
export interface Happening {
  id: string;
  agentId: string;
  at: string;
  notedAt: string | null;
}

export const isNoted = ({at, notedAt}: Happening) =>
  notedAt !== null && notedAt >= at;

export const oldestFirst = (a: {at: string}, b: {at: string}) =>
  Date.parse(a.at) - Date.parse(b.at);
