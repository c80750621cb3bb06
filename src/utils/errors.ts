type PublicDataFailure = 'unreachable' | 'timeout' | 'keyRejected' | 'refused' | 'malformed' | 'tooLarge';

/** Carries no `cause`, because an HTTP client's error holds the request headers and thus the API key. */
export class PublicDataError extends Error {
  constructor(
    readonly reason: PublicDataFailure,
    message: string,
  ) {
    super(message);
    this.name = 'PublicDataError';
  }
}

type StorageFailure = 'diskFull' | 'writeFailed';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageFailure,
    message: string,
  ) {
    super(message);
    this.name = 'StorageError';
  }
}
