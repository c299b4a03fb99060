import type {Files} from '../device/storage';
import {Fault} from '../Fault';
import {marksFolderOf} from '../vault/Vaults';

export const MAX_OFFLINE_TRIES = 10;

// Mark 0 is laid last and never spent, so without it a gap proves nothing.
const MARKS = Array.from(
  {length: MAX_OFFLINE_TRIES + 1},
  (_, index) => MAX_OFFLINE_TRIES - index,
);

/** Counts tries on a full disk, which can still delete: each has an empty file, laid beforehand. */
export class TryMarks {
  private readonly folder: string;

  constructor(
    private readonly files: Files,
    vaultId: string,
  ) {
    this.folder = marksFolderOf(vaultId);
  }

  async lay() {
    for (const mark of await this.missing()) {
      await this.files.write(this.folder, `${mark}`, new Uint8Array());
    }
  }

  async spend(mark: number) {
    if ((await this.missing()).includes(0)) {
      throw new Fault('storage_full');
    }
    await this.files.remove(this.folder, `${mark}`);
  }

  async highestSpent() {
    const missing = await this.missing();
    return missing.includes(0) ? 0 : Math.max(0, ...missing);
  }

  private async missing() {
    const laid = await this.files.list(this.folder);
    return MARKS.filter(mark => !laid.includes(`${mark}`));
  }
}
