import type { Config } from '../config/load-config';
import { type AppleTransport, createAppleVerifier } from './apple-verifier';
import { createGoogleVerifier } from './google-verifier';
import type { Verifiers } from './verifier';

/** The network access of the two store libraries. */
export interface StoreTransports {
  apple: AppleTransport;
  googleFetch: typeof fetch;
}

export function createVerifiers(config: Config, transports: StoreTransports): Verifiers {
  const { apple, google, STORE_TIMEOUT_MS } = config;
  return {
    apple: apple && createAppleVerifier(apple, transports.apple),
    google: google && createGoogleVerifier(google, transports.googleFetch, STORE_TIMEOUT_MS),
  };
}
