import type {Device} from '../device';
import {Fault} from '../Fault';
import {Vault} from './Vault';

const VAULT_FORMAT = 1;

const REGISTER = 'vaults';
// 24 bytes make the 32 characters that the store takes as its key.
const STORE_KEY_BYTES = 24;
const SEALING_KEY_BYTES = 32;

/** Beside the folder of a vault's sealed files, which has its id alone. */
export const marksFolderOf = (vaultId: string) => `${vaultId}-marks`;

interface Listing {
  vaultId: string;
  /** A hash of the keys, since opening the store with a wrong one would destroy it. */
  keyCheck: string;
  /** Never ahead of the vault's own copy, unless the store has silently lost writes. */
  revision: number;
}

/** Kept outside every vault, so it holds ids and nothing else. */
interface Register {
  currentUserId?: string;
  byUser: Record<string, Listing | undefined>;
  wiping: string[];
}

interface Header {
  format: number;
  revision: number;
}

// A failure never counts as a missing key, which would be replaced.
function keychainFailed(): never {
  throw new Fault('keychain_failed');
}

/** The vaults on this phone, one for each user, from their keys' birth to the wipe. */
export class Vaults {
  private register: Register = {byUser: {}, wiping: []};

  constructor(private readonly device: Device) {}

  /** Comes first. It also finishes any wipe that a crash cut short. */
  async load() {
    const stored = await this.device.preferences.get(REGISTER);
    this.register = stored ? JSON.parse(stored) : this.register;
    for (const vaultId of this.register.wiping) {
      await this.destroy(vaultId);
    }
    this.register.wiping = [];
  }

  get currentUserId() {
    return this.register.currentUserId;
  }

  get userIds() {
    return Object.keys(this.register.byUser).filter(
      userId => this.register.byUser[userId],
    );
  }

  makeCurrent(userId: string) {
    return this.save({currentUserId: userId});
  }

  /** Undefined when the user has none, or its key is gone. */
  async open(userId: string) {
    const listing = this.register.byUser[userId];
    const secret =
      listing &&
      (await this.device.keychain.get(listing.vaultId).catch(keychainFailed));
    if (!secret || this.checkOf(secret) !== listing.keyCheck) {
      return undefined;
    }
    const vault = await this.openStore(listing.vaultId, secret);
    const header = vault.get<Header>('header');
    if (header && header.format > VAULT_FORMAT) {
      throw new Fault('newer_vault');
    }
    vault.isDamaged = !header || header.revision < listing.revision;
    return vault;
  }

  async create(userId: string) {
    const {ciphers, keychain} = this.device;
    await this.wipe(userId);
    const vaultId = ciphers.randomUuid();
    const secret = ciphers.toText(
      ciphers.randomBytes(STORE_KEY_BYTES + SEALING_KEY_BYTES),
      'base64',
    );
    await keychain.set(vaultId, secret).catch(keychainFailed);
    const vault = await this.openStore(vaultId, secret);
    await this.list(userId, vault, {
      vaultId,
      keyCheck: this.checkOf(secret),
      revision: 0,
    });
    return vault;
  }

  /** Marks how far the vault has come, so that a later rollback of its store is noticed. */
  async checkpoint(userId: string, vault: Vault) {
    const listing = this.register.byUser[userId];
    // A new header would hide a rollback that nothing has yet made up for.
    if (listing && !vault.isDamaged) {
      await this.list(userId, vault, {
        ...listing,
        revision: listing.revision + 1,
      });
    }
  }

  async wipe(userId: string) {
    const {byUser, wiping, currentUserId} = this.register;
    const vaultId = byUser[userId]?.vaultId;
    if (!vaultId) {
      return;
    }
    const unlisted = {
      currentUserId: currentUserId === userId ? undefined : currentUserId,
      byUser: {...byUser, [userId]: undefined},
      wiping: [...wiping, vaultId],
    };
    // A full disk must not stop a wipe, which then makes room for this note.
    await this.save(unlisted).catch(() => undefined);
    await this.destroy(vaultId);
    await this.save({});
  }

  private async destroy(vaultId: string) {
    const {keychain, stores, files, camera} = this.device;
    await keychain.remove(vaultId);
    await stores.destroy(vaultId);
    await files.removeFolder(vaultId);
    await files.removeFolder(marksFolderOf(vaultId));
    await camera.sweep();
  }

  private list(userId: string, vault: Vault, listing: Listing) {
    vault.set('header', {
      format: VAULT_FORMAT,
      revision: listing.revision,
    } satisfies Header);
    return this.save({byUser: {...this.register.byUser, [userId]: listing}});
  }

  private async save(changes: Partial<Register>) {
    this.register = {...this.register, ...changes};
    await this.device.preferences
      .set(REGISTER, JSON.stringify(this.register))
      .catch(() => {
        throw new Fault('storage_full');
      });
  }

  private checkOf(secret: string) {
    const {ciphers} = this.device;
    return ciphers.toText(
      ciphers.sha256(ciphers.toBytes(secret, 'base64')),
      'hex',
    );
  }

  private async openStore(vaultId: string, secret: string) {
    const {ciphers, stores} = this.device;
    const keys = ciphers.toBytes(secret, 'base64');
    const store = await stores.open(
      vaultId,
      ciphers.toText(keys.slice(0, STORE_KEY_BYTES), 'base64'),
    );
    return new Vault(vaultId, store, ciphers, keys.slice(STORE_KEY_BYTES));
  }
}
