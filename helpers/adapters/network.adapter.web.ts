export function watchNetwork(
  onChange: (isConnected: boolean) => void,
): () => void {
  const watching = new AbortController();
  for (const event of ["online", "offline"]) {
    window.addEventListener(event, () => onChange(navigator.onLine), {
      signal: watching.signal,
    });
  }
  return () => watching.abort();
}
