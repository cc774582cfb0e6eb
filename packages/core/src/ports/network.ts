import type { Unsubscribe } from './runtime';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** The part of `fetch` that the app uses. */
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export interface NetworkState {
  /** A hint only: a captive portal counts as connected. */
  isConnected: boolean;
  /** True on a cellular or otherwise metered connection. */
  isMetered: boolean;
}

export interface Connectivity {
  getState(): NetworkState;
  subscribe(listener: () => void): Unsubscribe;
}
