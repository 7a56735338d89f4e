export type AppErrorCode =
  | 'storageRead'
  | 'storageWrite'
  | 'invalidRecord'
  | 'recordPurged'
  | 'readOnlyWorkspace'
  | 'listingLimit'
  | 'destinationLimit';

/** A failure that the user is told about. `code` selects the translated text; `message` is technical. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly cause?: unknown,
  ) {
    super(message);
    this.name = 'AppError';
  }
}
