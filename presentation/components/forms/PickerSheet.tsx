import { useMemo, useState, type ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";
import { foldText } from "@/contract/rules/text";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { EmptyState } from "../feedback/EmptyState";
import { Icon } from "../Icon";
import { Sheet } from "../layout/Sheet";
import { SearchBox } from "./SearchBox";

export interface PickerOption {
  value: string;
  label: string;
  /** Shown at the right, and searched too. */
  detail?: string;
}

interface Props {
  title: string;
  options: PickerOption[];
  value: string | undefined;
  onChange(value: string): void;
  onClose(): void;
}

/** One choice among many, with a search that forgives case and accents. */
export function PickerSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const t = useTexts(commonTexts);
  const [search, setSearch] = useState("");
  const matches = useMemo(() => {
    const wanted = foldText(search);
    return wanted
      ? options.filter(({ label, detail = "" }) =>
          foldText(`${label} ${detail}`).includes(wanted),
        )
      : options;
  }, [options, search]);

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchBox value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={<EmptyState icon="search" title={t.noResults} />}
        renderItem={({ item }) => (
          <Pressable
            role="button"
            className="min-h-14 flex-row items-center gap-3 px-4 active:bg-line"
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          >
            <AppText
              color={item.value === value ? "accent" : "main"}
              className="flex-1"
            >
              {item.label}
            </AppText>
            {item.value === value && (
              <Icon name="checkmark" color="accent" size={20} />
            )}
            {item.detail ? (
              <AppText variant="caption">{item.detail}</AppText>
            ) : null}
          </Pressable>
        )}
      />
    </Sheet>
  );
}
