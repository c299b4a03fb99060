import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Device} from '../device';
import {Fault} from '../Fault';
import type {Vault} from './Vault';

// A new file is written a moment before the record that names it.
const SPARED_FOR_MS = 5 * MINUTE_MS;

/** One user's photos and signatures, each sealed in a file named by its attachment's id. */
export class SealedFiles {
  private constructor(
    private readonly device: Pick<Device, 'files' | 'clock'>,
    private readonly vault: Vault,
    private readonly writtenAt: Map<string, number>,
  ) {}

  static async open(device: Pick<Device, 'files' | 'clock'>, vault: Vault) {
    const ids = await device.files.list(vault.id);
    return new SealedFiles(
      device,
      vault,
      new Map(ids.map(id => [id, -Infinity])),
    );
  }

  has(id: string) {
    return this.writtenAt.has(id);
  }

  async write(id: string, bytes: Uint8Array) {
    await this.device.files
      .write(this.vault.id, id, this.vault.seal(bytes, id))
      .catch(() => {
        throw new Fault('storage_full');
      });
    this.writtenAt.set(id, this.device.clock.now());
  }

  /** Undefined when the file is gone or damaged. */
  async read(id: string) {
    const sealed = await this.device.files.read(this.vault.id, id);
    try {
      return sealed && this.vault.open(sealed, id);
    } catch {
      return undefined;
    }
  }

  async remove(id: string) {
    await this.device.files.remove(this.vault.id, id);
    this.writtenAt.delete(id);
  }

  /** Stops sparing a new file. */
  release(id: string) {
    if (this.has(id)) {
      this.writtenAt.set(id, -Infinity);
    }
  }

  async keepOnly(needed: Set<string>) {
    needed.forEach(id => this.release(id));
    const now = this.device.clock.now();
    const unneeded = [...this.writtenAt].filter(
      ([id, at]) => !needed.has(id) && Math.abs(now - at) > SPARED_FOR_MS,
    );
    await Promise.all(unneeded.map(([id]) => this.remove(id)));
  }
}
