import {createStore} from 'zustand/vanilla';
import {signIn, signOut} from '@vereda/domain/accounts/auth';
import type {Refusal} from '@vereda/domain/wire/errors';
import type {Page} from '@vereda/domain/wire/sync';
import {Api} from '../api/Api';
import type {Device} from '../device';
import {codeOf, Fault, type ProblemCode} from '../Fault';
import {oneAtATime} from '../sync/oneAtATime';
import {SYNC_EVERY_MS} from '../sync/SyncEngine';
import type {Vault} from '../vault/Vault';
import {Vaults} from '../vault/Vaults';
import {wipeDeactivatedOthers} from './absentUsers';
import {Credentials, type SecretKind} from './Credentials';
import {IdleWatch} from './IdleWatch';
import {makeVerifier} from './verifier';
import {openWorkspace, type Workspace} from './workspace';

const PAGE_FOR_SLOW_LINK = 10;

export type SessionState =
  | {phase: 'starting'}
  | {phase: 'failed'; problem: ProblemCode}
  | {phase: 'signedOut'; reason?: 'deactivated' | 'keyLost'}
  // At a cold start the lock shows first, and the workspace opens behind it.
  | {phase: 'locked'; credentials: Credentials; workspace?: Workspace}
  | {phase: 'open'; credentials: Credentials; workspace: Workspace};

/** Who is using the phone. It alone signs in, locks and wipes. */
export class Session {
  readonly state = createStore<SessionState>(() => ({phase: 'starting'}));
  readonly idle: IdleWatch;

  private readonly vaults: Vaults;
  private firstPageLimit?: number;
  private lastChange = Promise.resolve();

  constructor(private readonly device: Device) {
    this.vaults = new Vaults(device);
    this.idle = new IdleWatch(device, () => this.lock());
  }

  get workspace() {
    const state = this.state.getState();
    return 'workspace' in state ? state.workspace : undefined;
  }

  get credentials() {
    const state = this.state.getState();
    return 'credentials' in state ? state.credentials : undefined;
  }

  async start() {
    const {camera, clock, connectivity, lifecycle} = this.device;
    this.inBackground(camera.sweep());
    await this.resume();

    const checkOthers = oneAtATime(() =>
      wipeDeactivatedOthers(this.device, this.vaults),
    );
    const keepChecking = () => {
      this.inBackground(checkOthers());
      clock.after(SYNC_EVERY_MS, keepChecking);
    };
    keepChecking();
    connectivity.watch(
      isOnline => isOnline && this.inBackground(checkOthers()),
    );
    lifecycle.watch(() => this.checkpoint());
  }

  /** Opens the last user's vault, locked. After a failure it can be tried again. */
  resume() {
    return this.inTurn(() => this.openLastVault());
  }

  async signIn(email: string, password: string) {
    const body = {email, password, limit: this.firstPageLimit};
    const [{token, user, ...page}, verifier] = await Promise.all([
      new Api(this.device).call(signIn, {body}),
      makeVerifier(this.device.ciphers, password),
    ]).catch(error => {
      if (error instanceof Fault) {
        this.firstPageLimit = PAGE_FOR_SLOW_LINK;
      }
      throw error;
    });

    const proof = {user, token, password: verifier};
    await this.inTurn(async () => {
      const {workspace} = this;
      // Their screens are waiting behind the lock, and go on with the same workspace.
      if (workspace?.user().id === user.id) {
        await workspace.credentials.renew(proof);
        this.open(workspace);
        void workspace.sync.syncNow();
        return;
      }
      const existing = await this.vaults.open(user.id);
      const vault = existing ?? (await this.vaults.create(user.id));
      const credentials = await Credentials.afterSignIn(
        this.device,
        vault,
        proof,
      );
      await this.vaults.makeCurrent(user.id);
      this.idle.restart();
      // A first page has no deletes, so only a new vault can use it.
      await this.enter('open', vault, credentials, existing ? undefined : page);
    });
  }

  async unlock(kind: SecretKind, secret: string) {
    const {credentials} = this;
    await credentials?.check(kind, secret);
    await this.inTurn(async () => {
      const {workspace} = this;
      if (
        workspace &&
        workspace.credentials === credentials &&
        !credentials.needsOnlineSignIn
      ) {
        this.open(workspace);
      }
    });
  }

  lock() {
    const state = this.state.getState();
    if (state.phase === 'open') {
      this.show({...state, phase: 'locked'});
    }
  }

  /** Wipes the user's vault, unsent work included: the caller has asked first. */
  async signOut() {
    // With no signal the token cannot be revoked, but its only copy is destroyed.
    this.workspace?.api.call(signOut, {}).catch(() => undefined);
    await this.inTurn(() => this.wipe());
  }

  /** Opening and wiping never overlap, or two workspaces could write to one vault. */
  private inTurn(change: () => Promise<void>) {
    this.lastChange = this.lastChange.then(change, change);
    return this.lastChange;
  }

  private open(workspace: Workspace) {
    this.idle.restart();
    this.show({phase: 'open', credentials: workspace.credentials, workspace});
  }

  private async openLastVault() {
    try {
      await this.vaults.load();
      const userId = this.vaults.currentUserId;
      const vault = userId ? await this.vaults.open(userId) : undefined;
      const credentials = vault && (await Credentials.load(this.device, vault));
      if (credentials) {
        this.show({phase: 'locked', credentials});
        await this.enter('locked', vault, credentials);
      } else {
        this.show({phase: 'signedOut', reason: userId ? 'keyLost' : undefined});
      }
    } catch (error) {
      this.fail(error);
    }
  }

  private async enter(
    phase: 'locked' | 'open',
    vault: Vault,
    credentials: Credentials,
    firstPage?: Page,
  ) {
    this.workspace?.close();
    try {
      const workspace = await openWorkspace(
        this.device,
        vault,
        credentials,
        refusal => {
          if (workspace === this.workspace) {
            this.inBackground(this.obey(refusal, workspace));
          }
        },
      );
      this.show({phase, credentials, workspace});
      workspace.sync.status.subscribe(() => credentials.storeAdmission());
      workspace.sync.start(firstPage);
      this.checkpoint();
    } catch (error) {
      this.fail(error);
    }
  }

  private fail(error: unknown) {
    this.workspace?.close();
    this.report(error);
    this.show({phase: 'failed', problem: codeOf(error)});
  }

  private async obey({code}: Refusal, workspace: Workspace) {
    if (code === 'user_deactivated') {
      // If someone else has signed in meanwhile, the check on absent users does it.
      await this.inTurn(async () => {
        if (workspace === this.workspace) {
          await this.wipe('deactivated');
        }
      });
    } else if (code === 'unauthenticated') {
      this.lock();
      workspace.credentials.expire();
    }
  }

  private async wipe(reason?: 'deactivated') {
    const {workspace} = this;
    const userId = workspace?.user().id ?? this.vaults.currentUserId;
    this.show({phase: 'starting'});
    workspace?.close();
    try {
      if (userId) {
        await this.vaults.wipe(userId);
      }
    } finally {
      this.show({phase: 'signedOut', reason});
    }
  }

  private checkpoint() {
    const {workspace} = this;
    if (workspace) {
      this.inBackground(
        this.vaults.checkpoint(workspace.user().id, workspace.vault),
      );
    }
  }

  private show(state: SessionState) {
    this.state.setState(state, true);
  }

  private inBackground(work: Promise<void>) {
    work.catch(error => this.report(error));
  }

  private report(error: unknown) {
    this.device.crashes.report(`session.${codeOf(error)}`);
  }
}
