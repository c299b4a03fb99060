import type {User} from '@vereda/domain/records/user';
import {SECOND_MS} from '@vereda/domain/time/units';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../device';
import {codeOf, Fault} from '../Fault';
import type {Vault} from '../vault/Vault';
import {MAX_OFFLINE_TRIES, TryMarks} from './TryMarks';
import {makeVerifier, matches, type Verifier} from './verifier';

const NAME = 'credentials';
const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15 * SECOND_MS;

export type SecretKind = 'password' | 'pin';

interface State {
  user: User;
  /** Kept after it stops working, since the server still tells its holder of a deactivation. */
  token: string;
  isExpired: boolean;
  password: Verifier;
  pin?: Verifier;
  wrongTries: number;
  lastTryAt: number;
}

/** What a sign-in with the server establishes. */
type Proof = Pick<State, 'user' | 'token' | 'password'>;

/** How one user proves who they are: to the server by token, and to this phone offline. */
export class Credentials {
  readonly state: StoreApi<State>;
  private readonly marks: TryMarks;
  private isAdmissionStored = true;

  private constructor(
    private readonly device: Device,
    private readonly vault: Vault,
    stored: State,
  ) {
    this.state = createStore(() => stored);
    this.marks = new TryMarks(device.files, vault.id);
  }

  static async load(device: Device, vault: Vault) {
    const stored = vault.get<State>(NAME);
    const credentials = stored && new Credentials(device, vault, stored);
    await credentials?.recallMarkedTries();
    return credentials;
  }

  static async afterSignIn(device: Device, vault: Vault, proof: Proof) {
    const first = {...proof, isExpired: false, wrongTries: 0, lastTryAt: 0};
    const credentials =
      (await Credentials.load(device, vault)) ??
      new Credentials(device, vault, first);
    // A new vault that could not store them would not open offline.
    credentials.save({});
    await credentials.renew(proof);
    return credentials;
  }

  token = () => this.state.getState().token;

  get needsOnlineSignIn() {
    const {isExpired, wrongTries} = this.state.getState();
    return isExpired || wrongTries >= MAX_OFFLINE_TRIES;
  }

  /** How long until the next try is taken. Each wrong one doubles it. */
  get waitMs() {
    const {wrongTries, lastTryAt} = this.state.getState();
    const fullWaitMs =
      wrongTries < FREE_TRIES
        ? 0
        : FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES);
    return Math.max(
      fullWaitMs - Math.abs(this.device.clock.now() - lastTryAt),
      0,
    );
  }

  /** The try is counted before it is checked, so that killing the app does not undo it. */
  async check(kind: SecretKind, secret: string) {
    const {[kind]: verifier, wrongTries} = this.state.getState();
    if (!verifier || this.needsOnlineSignIn || this.waitMs > 0) {
      throw new Fault('wrong_secret');
    }
    const counted = {
      wrongTries: wrongTries + 1,
      lastTryAt: this.device.clock.now(),
    };
    await this.storeTry(counted);
    const isRight = await matches(this.device.ciphers, verifier, secret);
    if (!isRight || this.needsOnlineSignIn) {
      this.state.setState(counted);
      throw new Fault('wrong_secret');
    }
    await this.admit({});
  }

  renew(proof: Proof) {
    // Whoever made a new sign-in necessary may know the PIN.
    const pin = this.needsOnlineSignIn ? undefined : this.state.getState().pin;
    return this.admit({...proof, pin, isExpired: false});
  }

  async set(kind: SecretKind, secret: string) {
    this.save({[kind]: await makeVerifier(this.device.ciphers, secret)});
  }

  removePin() {
    this.save({pin: undefined});
  }

  expire() {
    this.state.setState({isExpired: true});
    this.save({});
  }

  /** On a full disk a sign-in holds in memory, until a later call finds room. */
  storeAdmission() {
    if (!this.isAdmissionStored) {
      try {
        this.save({});
        this.isAdmissionStored = true;
      } catch {}
    }
  }

  private async storeTry(counted: Pick<State, 'wrongTries' | 'lastTryAt'>) {
    try {
      this.vault.set(NAME, {...this.state.getState(), ...counted});
    } catch (error) {
      if (codeOf(error) !== 'storage_full') {
        throw error;
      }
      await this.marks.spend(counted.wrongTries);
    }
  }

  // A mark has no time, so its wait starts over.
  private async recallMarkedTries() {
    const wrongTries = await this.marks.highestSpent();
    if (wrongTries > this.state.getState().wrongTries) {
      this.state.setState({wrongTries, lastTryAt: this.device.clock.now()});
    }
  }

  private async admit(changes: Partial<State>) {
    this.state.setState({...changes, wrongTries: 0});
    this.isAdmissionStored = false;
    this.storeAdmission();
    // An empty file may fit where the vault cannot grow.
    await this.marks.lay().catch(() => undefined);
  }

  private save(changes: Partial<State>) {
    this.vault.set(NAME, {...this.state.getState(), ...changes});
    this.state.setState(changes);
  }
}
