import { LOOPBACK_HOST } from "../../dev/ports";
import { fetchOnNewConnection } from "./fetchOnNewConnection";

/** Replaces one request. `sendRequest` forwards it to the emulators. */
export type RequestInterceptor = (
  url: string,
  sendRequest: () => Promise<Response>,
) => Promise<Response>;

const HOST_PATTERN = /device-\d+\.localhost/;
const networkByHost = new Map<string, DeviceNetwork>();
const nodeFetch = globalThis.fetch;

// The Firebase SDK only uses the global fetch, so a request's host name identifies its device.
globalThis.fetch = (input, init) => {
  const network = networkByHost.get(HOST_PATTERN.exec(String(input))?.[0]);
  return network ? network.fetch(String(input), init) : nodeFetch(input, init);
};

/** One launch's connection to the emulators. */
export class DeviceNetwork {
  readonly host = `device-${networkByHost.size + 1}.localhost`;
  interceptor: RequestInterceptor | null = null;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private isOnline: boolean) {
    networkByHost.set(this.host, this);
  }

  readonly subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** Fails while offline, and also when the connection drops before the response arrives. */
  async fetch(url: string, init?: RequestInit): Promise<Response> {
    this.assertOnline();
    const sendRequest = () => fetchOnNewConnection(url.replace(this.host, LOOPBACK_HOST), init);
    const response = await (this.interceptor?.(url, sendRequest) ?? sendRequest());
    this.assertOnline();
    return response;
  }

  private assertOnline(): void {
    if (!this.isOnline) throw new TypeError("Network request failed");
  }
}
