import { fireEvent, render, screen } from "@testing-library/react-native";
import { dayInAbidjan, shiftDay } from "@/contract/rules/nights";
import { formatDay } from "@/contract/rules/dates";
import GoogleMap from "@/presentation/maps/GoogleMap";
import { answerApi, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const day = (days) => shiftDay(dayInAbidjan(new Date()), days);
const stay = {
  id: "p1",
  hostId: "h1",
  hostName: "Koffi Yao",
  title: "Villa des Manguiers",
  description: "",
  city: "Abidjan",
  commune: "Cocody",
  lat: 5.352,
  lng: -3.968,
  media: [{ type: "video", url: "/media/m1/video.mp4" }],
  tourUrl: "https://tour.example/1",
  rules: "Pas de fête.",
  amenities: ["wifi"],
  capacity: 4,
  nightlyXof: 20_000,
  status: "verified",
  visitedOn: day(-3),
  days: [{ date: day(9), available: true, priceXof: 30_000 }],
};

test("on a phone, a home's dates, video and tour work, and the tour cannot open other apps", async () => {
  answerApi({ "GET /me": user, "GET /stays/p1": stay });
  await launchApp("/stays/p1");
  fireEvent.press(await screen.findByLabelText(/^Dates/));
  for (const days of [8, 10])
    fireEvent.press(
      screen.getByLabelText(new RegExp(`^${formatDay(day(days), "fr")}`)),
    );
  expect(screen.getByText(/^Réserver · 55\s000/)).toBeTruthy();

  fireEvent.press(screen.getByText("Vidéo"));
  expect((await screen.findByTestId("video")).props.player.url).toContain(
    stay.media[0].url,
  );
  fireEvent.press(screen.getByLabelText("Fermer"));

  fireEvent.press(screen.getByText("Visite virtuelle"));
  const mayLoad = (await screen.findByTestId("web-view")).props
    .onShouldStartLoadWithRequest;
  expect(
    ["https://tour.example/2", "tel:0700000000", "somogo://wallet"].map((url) =>
      mayLoad({ url }),
    ),
  ).toEqual([true, false, false]);
});

test("Google's map reports the price pin that is pressed", () => {
  const onPressPin = jest.fn();
  render(
    <GoogleMap
      pins={[{ ...stay, name: stay.title, label: "66 000" }]}
      onPressPin={onPressPin}
    />,
  );
  fireEvent.press(screen.getByText("66 000"));
  expect(onPressPin).toHaveBeenCalledWith("p1");
});
