import * as Notifications from "expo-notifications";

const CHANNEL_ID = "default";

export async function requestToken(): Promise<string | null> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Somogo",
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return null;
  // Android gives no token without Firebase.
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

export async function present({
  title,
  body,
  route,
}: Record<"title" | "body" | "route", string>): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { route } },
      trigger: { channelId: CHANNEL_ID },
    });
  }
  return granted;
}

export function onNotification(open: (route: unknown) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data?.route);
  }
  // The tap that launched the app came before any listener.
  follow(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
