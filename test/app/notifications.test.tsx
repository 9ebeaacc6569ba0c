import * as Notifications from "expo-notifications";
import { act, screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { answerApi, tokensFor, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const tapOn = (route) => ({
  notification: { request: { content: { data: { route } } } },
});
const incoming = {
  type: "notification.new",
  notification: {
    id: "n1",
    topic: "payments",
    title: "Solde rechargé",
    body: "2 500 FCFA",
    route: "/wallet",
  },
};

test("a tap that launches the app opens its screen, even when the tokens load slowly", async () => {
  answerApi({ "GET /me": user });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn("/receipts/r1"),
  );
  SecureStore.getItemAsync.mockImplementationOnce(
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 2000, JSON.stringify(tokensFor())),
      ),
  );
  await launchApp();
  expect(screen).toHavePathname("/");
  await waitFor(() => expect(screen).toHavePathname("/receipts/r1"), {
    timeout: 5000,
  });
});

test("a notification cannot lead outside the app", async () => {
  answerApi({ "GET /me": user });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn("https://example.com"),
  );
  await launchApp();
  await screen.findByText("Bonjour Aya");
  expect(screen).toHavePathname("/");
});

test("with permission, the token is registered and the system shows notifications", async () => {
  const calls = answerApi({ "GET /me": user, "PUT /device-token": {} });
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({
    granted: true,
  });
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true });
  const { socket } = await launchApp();
  await waitFor(() => expect(calls).toContain("PUT /device-token"));
  await act(async () => socket.receive(incoming));
  expect(
    Notifications.scheduleNotificationAsync.mock.calls[0][0].content.data,
  ).toEqual({ route: "/wallet" });
  expect(screen.queryByText("Solde rechargé")).toBeNull();
});

test("with permission denied, the confirmation shows in the app", async () => {
  answerApi({ "GET /me": user });
  const { socket } = await launchApp();
  await screen.findByText("Bonjour Aya");
  await act(async () => socket.receive(incoming));
  expect(await screen.findByText("Solde rechargé")).toBeOnTheScreen();
});
