import type { ReactNode } from "react";
import { View } from "react-native";
import type { ReviewedLine } from "@/core/shop/cart-rules";
import { setQuantity, takeOutOfCart } from "@/core/shop/cart.store";
import { Stepper } from "@/presentation/components/forms/Stepper";
import { IconButton } from "@/presentation/components/IconButton";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import { cartTexts } from "../cart.texts";
import { ArticleRow } from "./ArticleRow";

export function CartLineRow({ line }: { line: ReviewedLine }): ReactNode {
  const t = useTexts(cartTexts);
  const { qty, maxQty, problem } = line;
  const name = `${line.name} (${line.size})`;
  const warning = problem && (
    <Pill label={t.problems[problem]} tone={qty > 0 ? "waiting" : "failure"} />
  );
  return (
    <ArticleRow item={line}>
      {qty > 0 && warning}
      <View className="flex-row items-center justify-between pt-1">
        {qty > 0 ? (
          <Stepper
            label={name}
            value={qty}
            min={1}
            max={maxQty}
            onChange={(value) => setQuantity(line, value)}
          />
        ) : (
          warning
        )}
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t.remove(name)}
          onPress={() => takeOutOfCart(line)}
        />
      </View>
    </ArticleRow>
  );
}
