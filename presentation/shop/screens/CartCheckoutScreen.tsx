import { router } from "expo-router";
import type { ReactNode } from "react";
import { accountQuery } from "@/core/auth/auth.actions";
import { FOLLOW_STOCK } from "@/core/shop/shop.actions";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { bothOf, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { cartTexts } from "../cart.texts";
import { CheckoutForm } from "../components/CheckoutForm";
import { useReviewedCart } from "../hooks/useReviewedCart";

export function CartCheckoutScreen(): ReactNode {
  const t = useTexts(cartTexts);
  const query = bothOf(useReviewedCart(FOLLOW_STOCK), useRead(accountQuery));
  return (
    <QueryScreen title={t.title} query={query}>
      {([{ lines, shopper }, user]) =>
        lines.length > 0 ? (
          <CheckoutForm
            lines={lines}
            user={user}
            lastOrder={shopper.lastOrder}
          />
        ) : (
          <Screen title={t.title}>
            <EmptyState
              icon="bag-handle-outline"
              title={t.empty}
              detail={t.emptyDetail}
              action={{
                label: t.browse,
                onPress: () => router.dismissTo("/shop"),
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
