import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

interface Props<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: NoInfer<(value: Value) => void>;
}

/** Tabs within a screen. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-2xl bg-card p-1">
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? "main" : "muted";
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 shrink grow items-center justify-center gap-1 rounded-xl p-2 active:opacity-70 ${selected ? "bg-brand" : ""}`}
          >
            {option.icon && <Icon name={option.icon} color={color} size={20} />}
            <AppText
              variant={option.icon ? "small" : "label"}
              color={color}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
