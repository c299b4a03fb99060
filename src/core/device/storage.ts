/** Each call is atomic, and what it wrote survives the death of the process. */
export interface KeyValueStore {
  get(key: string): Uint8Array | undefined;
  /** Throws when the disk is full, and keeps the earlier value. */
  set(key: string, value: Uint8Array): void;
  remove(key: string): void;
  keys(): string[];
}

export interface SecureStores {
  /**
   * The key is 32 ASCII characters. A wrong one opens the store as empty, and a
   * write then destroys it, so the caller checks the key first.
   */
  open(id: string, encryptionKey: string): Promise<KeyValueStore>;
  /**
   * Deletes a store, if there is one. One that this process has opened is only
   * emptied, so the caller destroys it again at the next launch.
   */
  destroy(id: string): Promise<void>;
}

/** Unencrypted, for settings that reveal nothing. */
export interface Preferences {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
}

export interface Keychain {
  /** Undefined when there is no such secret. Rejects when it cannot tell. */
  get(service: string): Promise<string | undefined>;
  set(service: string, secret: string): Promise<void>;
  remove(service: string): Promise<void>;
}

export interface Argon2Cost {
  memoryKiB: number;
  passes: number;
  parallelism: number;
}

export type Encoding = 'utf8' | 'base64' | 'hex';

export interface Ciphers {
  randomBytes(length: number): Uint8Array;
  randomUuid(): string;
  /** AES-256-GCM, bound to a label: a fresh nonce, the ciphertext, the tag. */
  seal(key: Uint8Array, plain: Uint8Array, label: string): Uint8Array;
  /** Throws when the key, the label or any byte differs. */
  open(key: Uint8Array, sealed: Uint8Array, label: string): Uint8Array;
  sha256(bytes: Uint8Array): Uint8Array;
  /** Gives 32 bytes. */
  argon2id(
    secret: Uint8Array,
    salt: Uint8Array,
    cost: Argon2Cost,
  ): Promise<Uint8Array>;
  toBytes(text: string, encoding: Encoding): Uint8Array;
  toText(bytes: Uint8Array, encoding: Encoding): string;
}

/** Private folders that no backup reaches. Removing what is absent succeeds. */
export interface Files {
  /** Writes a new file whole or not at all. A name is never written twice. */
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  read(folder: string, name: string): Promise<Uint8Array | undefined>;
  list(folder: string): Promise<string[]>;
  remove(folder: string, name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}
