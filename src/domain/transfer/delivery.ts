/** The share sheet, or the system's save dialog. */
export type FileDestination = 'share' | 'device';

export type SaveResult = 'saved' | 'cancelled';

/** The share sheet does not report whether the file was sent. */
export type DeliveryResult = SaveResult | 'shared';
