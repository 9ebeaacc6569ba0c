import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { answerApi, refuse, tokensFor, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

beforeEach(() => AsyncStorage.clear());

async function confirmDeletion(answer) {
  answerApi({
    "GET /me": user,
    "GET /me/deletion": { blocker: null, owed: [] },
    "DELETE /me": answer,
  });
  await launchApp("/settings/delete");
  fireEvent.changeText(
    await screen.findByLabelText("Saisissez SUPPRIMER"),
    "SUPPRIMER",
  );
  fireEvent.press(screen.getByText("Supprimer définitivement"));
}

test("deleting the account empties the secure store", async () => {
  await confirmDeletion(user);
  await waitFor(() => expect(screen).toHavePathname("/auth/sign-in"));
  expect(await SecureStore.getItemAsync("somogo.tokens")).toBeFalsy();
});

test("a refused deletion shows the server's reason and keeps the session", async () => {
  await confirmDeletion(() =>
    refuse(409, "future_stay", "Un séjour est à venir."),
  );
  expect(await screen.findByText("Un séjour est à venir.")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("somogo.tokens")).toContain(
    "refreshToken",
  );
});

test("the notification choices lead to the phone's own settings", async () => {
  answerApi({ "GET /me": user });
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await launchApp("/settings/notifications");
  fireEvent.press(await screen.findByText("Ouvrir les réglages du téléphone"));
  expect(openSettings).toHaveBeenCalled();
});

test("a desk that fails to load can be tried again", async () => {
  const staff = { "GET /me": { ...user, role: "staff" } };
  answerApi(staff);
  await launchApp("/admin/desk", tokensFor({ role: "staff" }));
  const retry = await screen.findByText("Réessayer");
  answerApi({
    ...staff,
    "GET /admin/desk": {
      help: 7,
      stuck: 0,
      refund: 0,
      payout: 0,
      debt: 0,
      differences: 0,
    },
  });
  fireEvent.press(retry);
  expect(await screen.findByText("7")).toBeOnTheScreen();
});
