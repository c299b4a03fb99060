import type {Point} from '@vereda/domain/records/values';

export type Stop = () => void;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
}

export interface HttpReply {
  status: number;
  /** Whether the reply came from another address than the one asked. */
  redirected: boolean;
  body: Uint8Array;
}

export interface Network {
  /** The server's address, with no slash at its end. */
  serverUrl: string;
  /** Rejects when no whole reply arrives, or when the signal aborts. */
  send(request: HttpRequest): Promise<HttpReply>;
}

export interface Connectivity {
  /** Calls back with the present state, then on every change. It is only a hint. */
  watch(onChange: (isOnline: boolean) => void): Stop;
}

export interface Clock {
  /** The phone's own time, which may be wrong, in epoch milliseconds. */
  now(): number;
  after(delayMs: number, run: () => void): Stop;
}

export interface Lifecycle {
  watch(onChange: (isInForeground: boolean) => void): Stop;
}

/** Hand-offs to other apps. Each rejects when no app takes it. */
export interface Links {
  open(url: string): Promise<void>;
  navigateTo(destination: Point): Promise<void>;
  openSettings(): Promise<void>;
  share(text: string): Promise<void>;
}

export interface CrashReporter {
  /** Reports a non-fatal fault by its code and where it was thrown, never by its message. */
  report(code: string, thrown?: unknown): void;
}
