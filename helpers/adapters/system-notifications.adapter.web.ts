const listeners = new Set<(route: unknown) => void>();

/** Web push would need a vendor's service, so a browser has no token. */
export async function requestToken(): Promise<string | null> {
  return null;
}

/** Used for a tab in the background, where the user has allowed this site's notifications. */
export async function present({
  title,
  body,
  route,
}: Record<"title" | "body" | "route", string>): Promise<boolean> {
  if (!document.hidden || window.Notification?.permission !== "granted")
    return false;
  new Notification(title, { body }).onclick = () => {
    window.focus();
    listeners.forEach((open) => open(route));
  };
  return true;
}

export function onNotification(open: (route: unknown) => void): () => void {
  listeners.add(open);
  return () => listeners.delete(open);
}
