import type { Clock } from '../../services/clock';

// Longer than the 8 seconds for which the backend waits for Apple or Google.
const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT_STATUS = 204;

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(path: string, status: number) {
    // eslint-disable-next-line translation/no-literal-text -- only logged
    super(`${path} responded with HTTP status ${status}`);
    this.status = status;
  }
}

/** A request resolves to the parsed body, and rejects on an error status or a timeout. */
export interface BackendClient {
  getUrl: (path: string) => string;
  getJson: (path: string) => Promise<unknown>;
  postJson: (path: string, body: unknown) => Promise<unknown>;
}

export function createBackendClient(backendUrl: string, clock: Clock): BackendClient {
  function getUrl(path: string): string {
    return backendUrl.replace(/\/$/, '') + path;
  }

  async function fetchJson(path: string, options: RequestInit): Promise<unknown> {
    // A proxy's cookie could link the requests that carry no install id to those that do.
    const response = await fetch(getUrl(path), { ...options, credentials: 'omit' });
    if (!response.ok) throw new HttpStatusError(path, response.status);
    return response.status === NO_CONTENT_STATUS ? undefined : response.json();
  }

  function sendRequest(path: string, options: RequestInit): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => {
        reject(new Error(`${path} did not respond within ${REQUEST_TIMEOUT_MS} ms`));
        controller.abort();
      });
      fetchJson(path, { ...options, signal: controller.signal })
        .finally(cancelTimeout)
        .then(resolve, reject);
    });
  }

  return {
    getUrl,
    getJson: (path) => sendRequest(path, { method: 'GET' }),
    postJson: (path, body) =>
      sendRequest(path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
  };
}
