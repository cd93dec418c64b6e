const nodeFetch = globalThis.fetch;

/** A busy test process can reuse a keep-alive connection that the emulator has already closed. */
export function fetchOnNewConnection(url: string, init: RequestInit = {}): Promise<Response> {
  const headers = new Headers(init.headers);
  headers.set("connection", "close");
  return nodeFetch(url, { ...init, headers });
}
