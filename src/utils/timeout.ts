export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a TimeoutError unless `promise` settles within `timeoutMs`. The operation is not cancelled. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
