import type { Transaction } from "@/server/platform/database";
import { enqueue, handleJob, type Job } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { dropOldChats, listUnansweredChats } from "./inbox.queries";
import { answerChatJob, createInbox } from "./inbox.service";
import { dropOldOutgoing, listDueOutgoing } from "./outbox.queries";
import { sendMessage, sendMessageJob, type Channels } from "./outbox.service";
import type { Responder } from "./responder.interface";

export function whatsAppJobs(
  platform: Platform,
  channels: Channels,
  responders: Responder[],
): Pick<Feature, "jobs" | "sweeps"> {
  const { db } = platform;
  const answerChat = createInbox(platform, responders);

  // These jobs claim their own rows, so a sweep only has to wake them.
  const wake =
    (
      job: Job<{ id: string }>,
      listDue: (tx: Transaction) => Promise<{ id: string }[]>,
    ) =>
    (): Promise<void> =>
      db.transaction(async (tx) => {
        for (const due of await listDue(tx))
          enqueue(tx, job, due, { key: `${job.name}:${due.id}` });
      });

  return {
    jobs: [
      handleJob(answerChatJob, ({ id }) => answerChat(id)),
      handleJob(sendMessageJob, ({ id }) =>
        sendMessage(platform, channels, id),
      ),
    ],
    sweeps: [
      {
        name: "unanswered chats",
        everySeconds: 10,
        run: wake(answerChatJob, listUnansweredChats),
      },
      {
        name: "unsent messages",
        everySeconds: 3,
        run: wake(sendMessageJob, listDueOutgoing),
      },
      {
        name: "old chats",
        everySeconds: 3600,
        run: () =>
          db.transaction((tx) => {
            dropOldChats(tx);
            dropOldOutgoing(tx);
          }),
      },
    ],
  };
}
