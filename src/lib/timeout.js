/** Settles as `promise` does, or rejects with `createError()` after `timeoutMs`. */
export function rejectAfterTimeout(promise, timeoutMs, createError) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(() => reject(createError()), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
