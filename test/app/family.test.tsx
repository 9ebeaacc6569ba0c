import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Linking } from "react-native";
import { answerApi, refuse, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const maman = {
  id: "r1",
  name: "Maman",
  phone: "+2250700000001",
  operator: null,
  meter: null,
  delivery: null,
  canAsk: false,
  lastTopUp: null,
};
const signedIn = {
  "GET /me": user,
  "GET /family": { relatives: [maman], monthly: [], requests: [] },
};

test("inviting a relative opens their WhatsApp chat, with the link that sends the code", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const url = "https://wa.me/2250799000000?text=SMG-CODE";
  answerApi({
    ...signedIn,
    "POST /relatives/r1/invitation": {
      code: "SMG-CODE",
      number: "+2250799000000",
      url,
    },
  });
  await launchApp("/family");
  fireEvent.press(await screen.findByText("Maman"));
  fireEvent.press(await screen.findByText("Autoriser et inviter"));
  fireEvent.press(await screen.findByText("Envoyer sur WhatsApp"));

  const [address, text] = openURL.mock.lastCall[0].split("?text=");
  expect(address).toBe("https://wa.me/2250700000001");
  expect(decodeURIComponent(text)).toContain(url);
});

test("a reminder that cannot be priced says why, and a retry opens its payment", async () => {
  const repeat = jest
    .fn(() => ({ id: "t2", purpose: "topup" }))
    .mockImplementationOnce(() =>
      refuse(409, "service_unavailable", "Service indisponible."),
    );
  answerApi({ ...signedIn, "POST /purchases/t1/repeat": repeat });
  await launchApp("/family/repeat/t1");
  await screen.findByText("Service indisponible.");
  fireEvent.press(screen.getByText("Réessayer"));
  await waitFor(() => expect(screen).toHavePathname("/checkout/topup/t2"));
  expect(repeat).toHaveBeenCalledTimes(2);
});
