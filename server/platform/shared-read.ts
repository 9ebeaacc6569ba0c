/**
 * Lets callers that come together share one read. Each gets a read that starts after it asked,
 * so unlike a cache this never misses a commit, whichever process made it.
 */
export function shareRead<Value>(
  read: () => Promise<Value>,
): () => Promise<Value> {
  let underWay: Promise<unknown> = Promise.resolve();
  let next: Promise<Value> | undefined;
  return () => {
    if (!next) {
      next = underWay.then(() => {
        next = undefined;
        return read();
      });
      underWay = next.catch(() => null);
    }
    return next;
  };
}
