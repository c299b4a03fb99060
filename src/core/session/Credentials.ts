import type {User} from '@vereda/domain/records/user';
import {SECOND_MS} from '@vereda/domain/time/units';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Device} from '../device';
import {Fault} from '../Fault';
import type {Vault} from '../vault/Vault';
import {makeVerifier, matches, type Verifier} from './verifier';

const NAME = 'credentials';
const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15 * SECOND_MS;
const MAX_OFFLINE_TRIES = 10;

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

/** How one user proves who they are: to the server by token, and to this phone offline. */
export class Credentials {
  readonly state: StoreApi<State>;

  private constructor(
    private readonly device: Device,
    private readonly vault: Vault,
    stored: State,
  ) {
    this.state = createStore(() => stored);
  }

  static load(device: Device, vault: Vault) {
    const stored = vault.get<State>(NAME);
    return stored && new Credentials(device, vault, stored);
  }

  static afterSignIn(
    device: Device,
    vault: Vault,
    proven: Pick<State, 'user' | 'token' | 'password'>,
  ) {
    const before = vault.get<State>(NAME);
    // Whoever made a new sign-in necessary may know the PIN.
    const pin =
      before && !before.isExpired && before.wrongTries < MAX_OFFLINE_TRIES
        ? before.pin
        : undefined;
    const stored: State = {
      ...proven,
      pin,
      isExpired: false,
      wrongTries: 0,
      lastTryAt: 0,
    };
    vault.set(NAME, stored);
    return new Credentials(device, vault, stored);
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
    this.vault.set(NAME, {...this.state.getState(), ...counted});
    const isRight = await matches(this.device.ciphers, verifier, secret);
    this.save(isRight ? {wrongTries: 0} : counted);
    if (!isRight || this.needsOnlineSignIn) {
      throw new Fault('wrong_secret');
    }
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

  private save(changes: Partial<State>) {
    this.vault.set(NAME, {...this.state.getState(), ...changes});
    this.state.setState(changes);
  }
}
