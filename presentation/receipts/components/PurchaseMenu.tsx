import { router } from "expo-router";
import type { ReactNode } from "react";
import { helpRoute, receiptRoute } from "@/contract/rules/routes";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { helpTexts } from "@/presentation/help/help.texts";
import { useTexts } from "@/presentation/hooks/useTexts";
import { receiptTexts } from "../receipts.texts";

interface Props {
  id: string;
  withReceipt?: boolean;
  /** Rows of the service's own, which come first. */
  children?: ReactNode;
}

/** Ends the screen of anything bought, with the way to its receipt and to help. */
export function PurchaseMenu({
  id,
  withReceipt = true,
  children,
}: Props): ReactNode {
  const { seeReceipt } = useTexts(receiptTexts);
  return (
    <Menu>
      {children}
      {withReceipt && (
        <MenuRow
          icon="receipt"
          label={seeReceipt}
          onPress={() => router.push(receiptRoute(id))}
        />
      )}
      <MenuRow
        icon="help-buoy"
        label={useTexts(helpTexts).title}
        onPress={() => router.push(helpRoute(id))}
      />
    </Menu>
  );
}
