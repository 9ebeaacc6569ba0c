import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Keyboard, Modal, Platform } from "react-native";
import { answerApi, tokensFor, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

beforeEach(() => AsyncStorage.clear());

const pressSystemBack = () =>
  act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));

async function askForCode() {
  answerApi({ "POST /auth/code": {} });
  await launchApp("/auth/sign-in", null);
  fireEvent.changeText(
    await screen.findByLabelText("Numéro de mobile"),
    "06 12 34 56 78",
  );
  fireEvent.press(screen.getByText("Recevoir un code"));
  await screen.findByText("Votre code");
}

if (Platform.OS === "android") {
  test("the back button goes from the code to the number, as the header's does", async () => {
    await askForCode();
    await pressSystemBack();
    expect(screen.queryAllByText("Votre code").length).toBe(0);
    expect(screen.getByDisplayValue("06 12 34 56 78")).toBeOnTheScreen();
  });

  test("the back button asks before dropping typed text, then leads Home from a link", async () => {
    answerApi({ "GET /me": user });
    await launchApp("/settings/profile");
    fireEvent.changeText(
      await screen.findByLabelText("Prénom et nom"),
      "Aya Brou",
    );
    await pressSystemBack();
    expect(screen).toHavePathname("/settings/profile");

    fireEvent.press(await screen.findByText("Abandonner"));
    expect(screen).toHavePathname("/");
  });
} else {
  test("the swipe is off while Back would do more than close the screen", async () => {
    await askForCode();
    const withoutSwipe = () =>
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length;
    expect(withoutSwipe()).toBeGreaterThan(0);
    fireEvent.press(screen.getByLabelText("Retour"));
    expect(withoutSwipe()).toBe(0);
  });
}

test("a sheet asks its questions without opening a second one", async () => {
  answerApi({
    "GET /me": { ...user, role: "staff" },
    "GET /delivery-zones": {
      items: [{ id: "z1", name: "Europe", feeXof: 12_000, countries: ["FR"] }],
    },
  });
  await launchApp("/admin/zones", tokensFor({ role: "staff" }));
  const openSheets = () => screen.UNSAFE_queryAllByType(Modal).length;
  fireEvent.press(await screen.findByText("Europe"));

  fireEvent.press(screen.getByText(/^Supprimer/));
  await screen.findByText(/Europe.*\?/);
  expect(openSheets()).toBe(1);
  fireEvent.press(screen.getByText("Retour"));

  fireEvent.changeText(screen.getByDisplayValue("Europe"), "Ailleurs");
  const closeKeyboard = jest.spyOn(Keyboard, "dismiss");
  fireEvent.press(screen.getByLabelText("Fermer"));
  const discard = await screen.findByText("Abandonner");
  expect(openSheets()).toBe(1);
  expect(closeKeyboard).toHaveBeenCalled();
  fireEvent.press(discard);
  expect(openSheets()).toBe(0);
});
