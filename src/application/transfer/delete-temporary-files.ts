import type { Core } from '../core';

/** Reports a failure instead of rejecting. The next launch or export tries again. */
export function deleteTemporaryFiles({ services, errorReporter }: Core): Promise<void> {
  return services.files
    .deleteTemporaryFiles()
    .catch((error: unknown) => errorReporter.reportError('temporary-files', error));
}
