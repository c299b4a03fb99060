import {EventEmitter} from 'node:events';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Device} from '@core/device';
import type {Permission} from '@core/device/sensors';
import type {HttpReply, HttpRequest} from '@core/device/system';
import {Session} from '@core/session/Session';
import {unsentWork} from '@core/sync/unsentWork';
import type {Fix} from '@vereda/domain/records/values';
import type {ServerAddress} from '../../dev/apiClient';
import {emptyDisk, memoryDevice} from './memoryDevice';

type Login = {email: string; password: string};

/** The app's real core with no screens, on a phone whose every fault a test can cause. */
export class TestPhone {
  disk = emptyDisk();
  events = new EventEmitter().setMaxListeners(0);
  requests: HttpRequest[] = [];
  crashReports: string[] = [];
  isOnline = true;
  isDiskFull = false;
  isKeychainBroken = false;
  locationPermission: Permission = 'granted';
  fix?: Fix;
  ciphers?: Device['ciphers'];
  /** Setting it makes the clock wrong, and fires no timer. */
  clockErrorMs = 0;
  /** Called before every write to storage. It may kill the app. */
  beforeWrite = () => {};
  /** Stands between the app and the server. `deliver` makes the real call. */
  link = (_request: HttpRequest, deliver: () => Promise<HttpReply>) =>
    deliver();
  device!: Device;
  session!: Session;
  server: ServerAddress & {isSilent?: boolean};

  private run = {isDead: true};
  private elapsedMs = 0;
  private timers = new Set<{at: number; fire(): void}>();
  private inFlight = new Set<Promise<unknown>>();

  constructor(server: ServerAddress) {
    this.server = server;
  }

  static async signedIn(server: ServerAddress, user: Login) {
    const phone = new TestPhone(server);
    await phone.launch();
    await phone.signIn(user);
    return phone;
  }

  get state() {
    return this.session.state.getState();
  }

  get workspace() {
    return this.session.workspace!;
  }

  get records() {
    return this.workspace.records;
  }

  get unsent() {
    return unsentWork(this.records, this.workspace.attachments);
  }

  get isRunning() {
    return !this.run.isDead;
  }

  /** Starts the app cold, killing it first if it runs. */
  async launch() {
    this.kill();
    this.run = {isDead: false};
    this.device = memoryDevice(this, this.run);
    this.session = new Session(this.device);
    await this.session.start();
    await this.settle();
  }

  kill() {
    this.run.isDead = true;
    this.timers.clear();
  }

  async signIn({email, password}: Login) {
    await this.session.signIn(email, password);
    await this.settle();
  }

  async setSignal(isOnline: boolean) {
    this.isOnline = isOnline;
    this.events.emit('signal', isOnline);
    await this.settle();
  }

  async syncNow() {
    void this.workspace.sync.syncNow();
    await this.settle();
  }

  /** Lets the app finish all that it can without time passing. */
  settle() {
    return this.wait(0);
  }

  /** Timers fire only here, in their order, so a test never really waits. */
  async wait(ms: number) {
    const until = this.elapsedMs + ms;
    for (;;) {
      await nextTurn();
      const [due] = [...this.timers]
        .filter(({at}) => at <= until)
        .sort((a, b) => a.at - b.at);
      if (this.inFlight.size > 0) {
        await Promise.allSettled(this.inFlight);
      } else if (due) {
        this.timers.delete(due);
        this.elapsedMs = Math.max(this.elapsedMs, due.at);
        due.fire();
      } else {
        this.elapsedMs = until;
        return;
      }
    }
  }

  now() {
    return Date.now() + Math.round(this.elapsedMs) + this.clockErrorMs;
  }

  addTimer(delayMs: number, fire: () => void) {
    const timer = {at: this.elapsedMs + delayMs, fire};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  send(request: HttpRequest) {
    if (!this.isOnline) {
      return Promise.reject(new Error('No signal'));
    }
    this.requests.push(request);
    return new Promise<HttpReply>((resolve, reject) => {
      request.signal.addEventListener('abort', reject);
      this.link(request, () => this.deliver(request)).then(resolve, reject);
    });
  }

  /** Every byte that the phone stores outside its keychain. */
  rawStorage() {
    const {stores, folders, preferences} = this.disk;
    const parts = [
      ...stores.values(),
      ...folders.values(),
      preferences,
    ].flatMap(map => [...map].flat());
    return Buffer.concat(parts.map(part => Buffer.from(part)));
  }

  private deliver({url, method, headers, body}: HttpRequest) {
    if (this.server.isSilent) {
      return new Promise<HttpReply>(() => {});
    }
    const delivery = this.server
      .fetch(url, {method, headers, body: body as BodyInit})
      .then(async reply => ({
        status: reply.status,
        redirected: reply.redirected,
        body: new Uint8Array(await reply.arrayBuffer()),
      }))
      .finally(() => this.inFlight.delete(delivery));
    this.inFlight.add(delivery);
    return delivery;
  }
}
