import { router } from "expo-router";
import type { ReactNode } from "react";
import { countUnits } from "@/contract/rules/drops";
import { useCart } from "@/core/shop/cart.store";
import { IconButton } from "@/presentation/components/IconButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { cartTexts } from "../cart.texts";

export const openCart = (): void => router.push("/shop/cart");

export function CartButton(): ReactNode {
  return (
    <IconButton
      icon="bag-handle-outline"
      label={useTexts(cartTexts).title}
      count={useCart(({ lines }) => countUnits(lines))}
      onPress={openCart}
    />
  );
}
