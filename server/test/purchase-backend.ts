import { type AppleMock, startAppleMock } from './apple-mock';
import { type GoogleMock, startGoogleMock } from './google-mock';
import { startTestServer, type TestServer } from './test-server';

interface PurchaseBackend {
  apple: AppleMock;
  google: GoogleMock;
  server: TestServer;
}

/** Runs a server and both store mocks for a file or a suite. `beforeAll` sets the result's fields. */
export function setUpPurchaseBackend(environment?: Record<string, string>) {
  const backend = {} as PurchaseBackend;
  beforeAll(async () => {
    backend.apple = await startAppleMock();
    backend.google = await startGoogleMock();
    backend.server = await startTestServer({
      stores: [backend.apple, backend.google],
      environment,
    });
  });
  afterEach(() => {
    backend.apple.setFailure(undefined);
    backend.google.setFailure(undefined);
  });
  afterAll(() =>
    Promise.all([backend.apple.close(), backend.google.close(), backend.server.close()]),
  );
  return backend;
}
