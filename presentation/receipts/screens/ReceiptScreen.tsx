import type { ReactNode } from "react";
import { View } from "react-native";
import type { Purchase } from "@/contract/api/purchases.contract";
import { formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { FactRows } from "@/presentation/components/FactRows";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { SharePdfButton } from "@/presentation/components/SharePdfButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseStatePill } from "../components/PurchaseStatePill";
import { PurchaseTimeline } from "../components/PurchaseTimeline";
import { PurposeIcon } from "../components/PurposeIcon";
import { ReceiptActions } from "../components/ReceiptActions";
import { usePurchase } from "../hooks/usePurchase";
import { useReviewPrompt } from "../hooks/useReviewPrompt";
import {
  receiptDocument,
  receiptFacts,
  receiptTokens,
  tokenHelp,
} from "../receipt-content";
import { receiptTexts } from "../receipts.texts";

function Receipt({ purchase }: { purchase: Purchase }): ReactNode {
  const t = useTexts(receiptTexts);
  const language = useLanguage();
  const { receiptNo } = purchase;
  const tokens = receiptTokens(purchase, language);
  useReviewPrompt(purchase);

  return (
    <Screen
      title={receiptNo ? t.receipt : t.operation}
      footer={
        receiptNo && (
          <SharePdfButton
            label={t.share}
            fileName={receiptNo}
            renderHtml={() => receiptDocument(purchase, language)}
          />
        )
      }
    >
      <View className="items-center gap-2 py-2">
        <PurposeIcon purpose={purchase.purpose} size={56} />
        <AppText className="text-center">{purchase.description.title}</AppText>
        <AppText variant="headline">
          {formatXof(purchase.amount, language)}
        </AppText>
        <PurchaseStatePill state={purchase.state} />
      </View>
      {tokens.length > 0 && (
        <Card className="gap-3 border border-badge p-3">
          {tokens.map((token) => (
            <CopyRow key={token.label} {...token} />
          ))}
          <AppText variant="caption">{tokenHelp(purchase, language)}</AppText>
        </Card>
      )}
      <Card>
        <FactRows facts={receiptFacts(purchase, language)} />
      </Card>
      <ReceiptActions purchase={purchase} />
      <PurchaseTimeline purchase={purchase} />
    </Screen>
  );
}

export function ReceiptScreen({ id }: { id: string }): ReactNode {
  return (
    <QueryScreen title={useTexts(receiptTexts).receipt} query={usePurchase(id)}>
      {(purchase) => <Receipt purchase={purchase} />}
    </QueryScreen>
  );
}
