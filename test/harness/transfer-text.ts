import { TransferError } from '../../src/domain/transfer/transfer-error';
import { describeTransferError } from '../../src/text/transfer/describe-transfer-error';

function describeError(error: unknown): string {
  if (error instanceof TransferError) return describeTransferError(error);
  throw error;
}

/** Returns the text that the user sees for the `TransferError` of `action`. */
export function describeThrownError(action: () => unknown): string | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    return describeError(error);
  }
}

export function describeRejection(promise: Promise<unknown>): Promise<string | undefined> {
  return promise.then(() => undefined, describeError);
}
