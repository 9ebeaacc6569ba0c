import AsyncStorage from "@react-native-async-storage/async-storage";
import { openURL } from "expo-linking";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";
import QrCode from "react-native-qrcode-svg";
import {
  answerApi,
  dropConnection,
  tokensFor,
  user,
} from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const esim = {
  id: "e1",
  country: "CI",
  dataGb: 5,
  days: 30,
  validFrom: "first_use",
  status: "issued",
  purchaseState: "delivered",
  activation: "LPA:1$smdp.example.com$AB-12$$1",
  smdpAddress: "smdp.example.com",
  activationCode: "AB-12",
  needsConfirmationCode: true,
  remainingMb: 5120,
  usageReadAt: new Date().toISOString(),
  expiresAt: null,
};

test("after a cold start 30 days on with no network, a never-opened eSIM shows and installs", async () => {
  jest
    .spyOn(Platform, "Version", "get")
    .mockReturnValue(Platform.OS === "ios" ? "18.1" : 34);
  const tokens = tokensFor();
  answerApi({
    "GET /me": user,
    "GET /esims": { items: [esim], nextCursor: null },
  });
  const { quit } = await launchApp("/", tokens);
  await screen.findByText("Bonjour Aya");
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain("/esims"),
  );
  quit();

  jest.setSystemTime(Date.now() + 30 * 86_400_000);
  answerApi({}, dropConnection);
  await launchApp("/esims", tokens);
  expect(await screen.findByText("AB-12")).toBeOnTheScreen();
  expect(await screen.findByText("Hors ligne")).toBeOnTheScreen();
  expect(screen.getByText(/code de confirmation/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(esim.activation),
  );

  fireEvent.press(screen.getByText("Installer"));
  expect(new URL(openURL.mock.calls[0][0]).searchParams.get("carddata")).toBe(
    esim.activation,
  );
});
