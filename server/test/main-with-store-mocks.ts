import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import { runServer } from '../src/run-server';

// The server's entry point in tests. It sends every request of the store libraries to a local mock.

type MakeFetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

class MockApiClient extends AppStoreServerAPIClient {
  private readonly mockUrl: string;

  constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
    super(...parameters);
    const [, , , , environment] = parameters;
    this.mockUrl = `${process.env.APPLE_MOCK_URL}/${environment}`;
  }

  protected override async makeFetchRequest(
    ...[path, , method, , headers]: Parameters<MakeFetchRequest>
  ) {
    return fetch(this.mockUrl + path, { method, headers });
  }
}

const fetchFromGoogleMock: typeof fetch = (input, options) => {
  const { pathname } = new URL(input instanceof Request ? input.url : input);
  return fetch(`${process.env.GOOGLE_MOCK_URL}${pathname}`, options);
};

void runServer({
  apple: { ApiClient: MockApiClient, enableOnlineChecks: false },
  googleFetch: fetchFromGoogleMock,
});
