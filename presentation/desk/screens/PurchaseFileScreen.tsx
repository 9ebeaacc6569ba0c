import type { ReactNode } from "react";
import type { PurchaseFile } from "@/contract/api/desk.contract";
import type { Language } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import { formatPhone } from "@/contract/rules/phone";
import { purchaseFileQuery } from "@/core/desk/desk.actions";
import { answerHelpRequest } from "@/core/help/help.actions";
import { formatInstant } from "@/contract/rules/dates";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { FactRows, type Fact } from "@/presentation/components/FactRows";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { HelpExchange } from "@/presentation/help/components/HelpExchange";
import { HelpMessageForm } from "@/presentation/help/components/HelpMessageForm";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseTimeline } from "@/presentation/receipts/components/PurchaseTimeline";
import {
  receiptFacts,
  receiptTokens,
} from "@/presentation/receipts/receipt-content";
import { DeskPurchaseRow } from "../components/DeskPurchaseRow";
import { FileActions } from "../components/FileActions";
import { PaymentAttempts } from "../components/PaymentAttempts";
import { StaffLog } from "../components/StaffLog";
import { TransferCard } from "../components/TransferCard";
import { fileTexts } from "../purchase-file.texts";

function fileFacts(
  { customer, purchase, payout, verdictReference }: PurchaseFile,
  language: Language,
): Fact[] {
  const t = fileTexts[language];
  const { phone, email, deletedAt } = customer;
  return [
    { label: t.phone, value: phone && formatPhone(phone) },
    { label: t.email, value: email },
    {
      label: t.deletedOn,
      value: deletedAt && formatInstant(deletedAt, language, "date"),
    },
    ...receiptFacts(purchase, language),
    { label: t.verdictReference, value: verdictReference },
    {
      label: t.payout,
      value:
        payout &&
        `${formatXof(payout.amount, language)} · ${t.payoutStates[payout.state]}`,
    },
    { label: t.payoutReference, value: payout?.reference },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}

function FileContent(file: PurchaseFile): ReactNode {
  const t = useTexts(fileTexts);
  const language = useLanguage();
  const { purchase, customer } = file;
  return (
    <>
      <DeskPurchaseRow
        purchase={{
          ...purchase,
          title: purchase.description.title,
          customerName: customer.name,
        }}
      />
      {file.help.map((request) => (
        <HelpExchange key={request.id} request={request} asker={customer.name}>
          {!file.isOwn && (
            <HelpMessageForm
              label={t.answer}
              sendLabel={t.sendAnswer}
              send={(text) => answerHelpRequest({ id: request.id, text })}
            />
          )}
        </HelpExchange>
      ))}
      {file.transfers.map((transfer) => (
        <TransferCard key={transfer.id} transfer={transfer} />
      ))}
      <Card>
        <FactRows facts={fileFacts(file, language)} />
        {receiptTokens(purchase, language).map((token) => (
          <CopyRow key={token.label} {...token} />
        ))}
      </Card>
      <PurchaseTimeline purchase={purchase} />
      <PaymentAttempts {...file} />
      <FileActions {...file} />
      <StaffLog {...file} />
    </>
  );
}

export function PurchaseFileScreen({ id }: { id: string }): ReactNode {
  // Polled, as refunds and deliveries end in jobs that tell only the customer.
  const query = useRead(purchaseFileQuery(id), {
    staleTime: 0,
    refetchInterval: 5000,
  });
  return (
    <Screen title={useTexts(fileTexts).title}>
      <Loaded query={query}>{(file) => <FileContent {...file} />}</Loaded>
    </Screen>
  );
}
