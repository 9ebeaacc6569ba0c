import type { ReactNode } from "react";
import { View } from "react-native";
import { formatInstant } from "@/contract/rules/dates";
import { useLanguage } from "../hooks/useTexts";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const MARKS = {
  done: { name: "checkmark-circle", color: "success" },
  setback: { name: "close-circle", color: "failure" },
  ahead: { name: "ellipse-outline", color: "muted" },
} as const;

export interface TimelineStep {
  label: string;
  /** Null for a step that is still to come. */
  at: string | null;
  isSetback?: boolean;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const language = useLanguage();
  return (
    <View role="list">
      {steps.map(({ label, at, isSetback }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <Icon
                {...(at ? MARKS[isSetback ? "setback" : "done"] : MARKS.ahead)}
                size={20}
              />
              {!isLast && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={`flex-1 ${isLast ? "" : "pb-3"}`}>
              <AppText variant="label" color={at ? "main" : "muted"}>
                {label}
              </AppText>
              {at && (
                <AppText variant="caption">
                  {formatInstant(at, language)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
