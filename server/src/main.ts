import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import { runServer } from './run-server';

void runServer({
  apple: { ApiClient: AppStoreServerAPIClient, enableOnlineChecks: true },
  googleFetch: fetch,
});
