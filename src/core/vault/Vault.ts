import type {Ciphers, KeyValueStore} from '../device/storage';
import {Fault} from '../Fault';

const QUARANTINE = 'damaged/';

/** One named value in the vault. */
export interface Slot<Value> {
  get(): Value | undefined;
  set(value: Value): void;
  remove(): void;
}

/** One user's sealed values. The store's own cipher detects no damage, so each is sealed again. */
export class Vault {
  /** Whether anything was found damaged or missing, and is not yet set aside. */
  isDamaged = false;
  private readonly unreadable = new Map<string, Uint8Array>();

  constructor(
    readonly id: string,
    private readonly store: KeyValueStore,
    private readonly ciphers: Ciphers,
    private key: Uint8Array | undefined,
  ) {}

  names(prefix: string) {
    return this.store.keys().filter(name => name.startsWith(prefix));
  }

  /** A damaged value reads as absent. */
  get<Value>(name: string): Value | undefined {
    const sealed = this.key && this.store.get(name);
    if (!sealed) {
      return undefined;
    }
    try {
      return JSON.parse(this.ciphers.toText(this.open(sealed, name), 'utf8'));
    } catch {
      this.isDamaged = true;
      this.unreadable.set(name, sealed);
      return undefined;
    }
  }

  set(name: string, value: unknown) {
    this.write(
      name,
      this.seal(this.ciphers.toBytes(JSON.stringify(value), 'utf8'), name),
    );
    this.unreadable.delete(name);
  }

  remove(name: string) {
    this.keyWhileOpen();
    this.store.remove(name);
  }

  /** Until this is called, every launch finds the damage again. */
  setDamageAside() {
    for (const [name, sealed] of this.unreadable) {
      this.write(QUARANTINE + name, sealed);
      this.remove(name);
    }
    this.unreadable.clear();
    this.isDamaged = false;
  }

  slot<Value>(name: string): Slot<Value> {
    return {
      get: () => this.get(name),
      set: value => this.set(name, value),
      remove: () => this.remove(name),
    };
  }

  seal(plain: Uint8Array, label: string) {
    return this.ciphers.seal(this.keyWhileOpen(), plain, label);
  }

  open(sealed: Uint8Array, label: string) {
    return this.ciphers.open(this.keyWhileOpen(), sealed, label);
  }

  /** Work that is still in flight can then write nothing more. */
  close() {
    this.key = undefined;
  }

  private keyWhileOpen() {
    if (!this.key) {
      throw new Error('The vault is closed');
    }
    return this.key;
  }

  private write(name: string, sealed: Uint8Array) {
    try {
      this.store.set(name, sealed);
    } catch {
      throw new Fault('storage_full');
    }
  }
}
