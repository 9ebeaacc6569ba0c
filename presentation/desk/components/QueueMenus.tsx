import { router } from "expo-router";
import type { ReactNode } from "react";
import type { DeskOverview } from "@/contract/api/desk.contract";
import type { IconName } from "@/presentation/components/Icon";
import { Section } from "@/presentation/components/layout/Section";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { deskTexts } from "../desk.texts";

export function QueueMenus({ counts }: { counts: DeskOverview }): ReactNode {
  const t = useTexts(deskTexts);
  const row = (
    queue: keyof DeskOverview,
    icon: IconName,
    page: string,
  ): ReactNode => (
    <MenuRow
      icon={icon}
      label={t.queues[queue]}
      count={counts[queue]}
      onPress={() => router.push(`/admin/desk/${page}`)}
    />
  );
  return (
    <>
      <Section title={t.toHandle}>
        <Menu>
          {row("help", "help-buoy", "questions")}
          {row("stuck", "hourglass", "stuck")}
          {row("differences", "calculator", "books")}
        </Menu>
      </Section>
      <Section title={t.toSend}>
        <Menu>
          {row("refund", "arrow-undo", "refunds")}
          {row("payout", "home", "payouts")}
          {row("debt", "person-remove", "debts")}
        </Menu>
      </Section>
    </>
  );
}
