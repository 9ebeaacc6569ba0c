import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { answerApi, user } from "./support/api-stand-in";
import { launchApp } from "./support/launch-app";

const fromHost = (seq, text) => ({
  id: `m${seq}`,
  seq,
  text,
  conversationId: "c1",
  senderId: "h1",
  clientId: null,
  sentAt: new Date().toISOString(),
});

test("a thread keeps a message that arrives while its history loads, marks it read, and sends", async () => {
  let answerHistory;
  const history = new Promise((resolve) => (answerHistory = resolve));
  const reads = [];
  answerApi({
    "GET /me": user,
    "GET /conversations/c1": {
      id: "c1",
      participantIds: [user.id, "h1"],
      otherId: "h1",
      otherName: "Koffi Brou",
      propertyTitle: "Case",
    },
    "GET /conversations/c1/messages": () => history,
    "POST /conversations/c1/read": ({ data }) =>
      reads.push(JSON.parse(data).seq),
  });
  const { socket } = await launchApp("/messages/c1");
  await waitFor(() => expect(socket.sent).toMatchObject([{ type: "auth" }]));
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(async () => {
    socket.receive({
      type: "message.new",
      message: fromHost(1, "Vous arrivez quand"),
    });
    answerHistory({ items: [fromHost(0, "Bienvenue")], nextCursor: null });
  });
  expect(await screen.findByText("Bienvenue")).toBeOnTheScreen();
  expect(screen.getByText("Vous arrivez quand")).toBeOnTheScreen();
  await waitFor(() => expect(reads).toEqual([1]));

  fireEvent.changeText(screen.getByLabelText("Votre message"), " Demain ");
  fireEvent.press(screen.getByLabelText("Envoyer"));
  expect(screen.getByText("Envoi…")).toBeOnTheScreen();
  expect(await screen.findByText(/Envoyé/)).toBeOnTheScreen();
  expect(socket.sent.at(-1)).toMatchObject({
    type: "message.send",
    conversationId: "c1",
    text: "Demain",
  });
});
