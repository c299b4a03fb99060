import type {Vault} from '../vault/Vault';

const INDEX = 'keptReplies';
const MOST_KEPT = 30;

export interface DatedReply<Reply> {
  reply: Reply;
  at: string;
}

const nameOf = (path: string) => `reply/${path}`;

export const readKeptReply = <Reply>(vault: Vault, path: string) =>
  vault.get<DatedReply<Reply>>(nameOf(path));

/** Keeps the latest replies to show offline. With no room for one, the screen still has it. */
export function keepReply(
  vault: Vault,
  path: string,
  dated: DatedReply<unknown>,
) {
  const paths = [...new Set([path, ...(vault.get<string[]>(INDEX) ?? [])])];
  try {
    paths.splice(MOST_KEPT).forEach(old => vault.remove(nameOf(old)));
    vault.set(INDEX, paths);
    vault.set(nameOf(path), dated);
  } catch {}
}

/** For when they may show people whom the user no longer follows. */
export function forgetKeptReplies(vault: Vault) {
  vault.get<string[]>(INDEX)?.forEach(path => vault.remove(nameOf(path)));
  vault.remove(INDEX);
}
