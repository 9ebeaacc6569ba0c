import { useMemo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Language } from "@/contract/language";
import { formatDay } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Icon, type IconName } from "@/presentation/components/Icon";
import { useLanguage } from "@/presentation/hooks/useTexts";
import { tintOf, type Color } from "@/presentation/theme/theme";

export const DAY_HEIGHT = 54;

export interface DayLook {
  selection?: "end" | "within";
  priceXof?: number;
  /** The price is not the usual one. */
  isRepriced?: boolean;
  /** Why the night is not for sale. */
  taken?: { name: string; icon?: IconName; color?: Color };
}

export function selectionOf(
  day: string,
  first: string,
  last: string,
): DayLook["selection"] {
  if (day === first || day === last) return "end";
  return day > first && day < last ? "within" : undefined;
}

function inThousands(amount: number, language: Language): string {
  const thousands = String(Math.round(amount / 100) / 10);
  return `${language === "fr" ? thousands.replace(".", ",") : thousands}k`;
}

const GROUNDS = { end: "bg-brand", within: "bg-brand/30", none: "" };

interface Props extends DayLook {
  day: string;
  /** Absent for a day outside the calendar. */
  onPress?(day: string): void;
}

export function DayCell({
  day,
  selection,
  priceXof,
  isRepriced,
  taken,
  onPress,
}: Props): ReactNode {
  const language = useLanguage();
  // Every tap redraws some hundred cells, and formatting is slow on a phone.
  const name = useMemo(() => formatDay(day, language), [day, language]);
  const detail = taken?.name ?? (priceXof && formatXof(priceXof, language));
  const idleColor = taken ? (taken.color ?? "muted") : "main";
  const color = selection ? "main" : idleColor;
  const priceColor = isRepriced ? "waiting" : "muted";

  return (
    <Pressable
      role="checkbox"
      aria-checked={selection !== undefined}
      aria-label={[name, detail].filter(Boolean).join(", ")}
      disabled={!onPress}
      onPress={() => onPress?.(day)}
      className={`flex-1 active:opacity-70 ${onPress ? "" : "opacity-30"}`}
      style={{ height: DAY_HEIGHT }}
    >
      <View
        className={`m-px flex-1 items-center justify-center rounded-xl ${GROUNDS[selection ?? "none"]}`}
        style={taken?.color && !selection ? tintOf(taken.color) : undefined}
      >
        <AppText
          variant="strong"
          color={color}
          className={taken && !taken.icon && !selection ? "line-through" : ""}
          maxFontSizeMultiplier={1.2}
        >
          {Number(day.slice(8))}
        </AppText>
        {taken?.icon && <Icon name={taken.icon} color={color} size={16} />}
        {priceXof && !taken?.icon ? (
          <AppText
            variant="small"
            color={selection ? "main" : priceColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {taken ? "–" : inThousands(priceXof, language)}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}
