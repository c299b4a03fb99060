/** People leave the scheme out. Any that they do type stays, for the schema to judge. */
export function withScheme(typed: string) {
  const address = typed.trim();
  return /^\w+:\//.test(address) ? address : `https://${address}`;
}

/** Without its query, where receivers put their tokens. */
export const shortAddress = (url: string) =>
  url.replace(/^https:\/\/|\/?(\?.*)?$/g, '');

export const hostOf = (url: string) => shortAddress(url).split('/')[0];
