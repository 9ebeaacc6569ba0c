import { useState } from "react";
import { ABIDJAN } from "@/contract/rules/towns";
import { completePlace, type Destination } from "@/core/stays/search-criteria";
import { useDebounced } from "@/presentation/hooks/useDebounced";
import { usePosition } from "@/presentation/maps/usePosition";

export interface DestinationChoice {
  destination: Destination;
  typed: string;
  type(text: string): void;
  choose(city: string): void;
  locate(): void;
  isLocating: boolean;
  hasNoPosition: boolean;
}

/** The city stays chosen until a position is known, so a denied permission falls back to it. */
export function useDestination(initialCity = ABIDJAN): DestinationChoice {
  const [entry, setEntry] = useState({ text: initialCity, isFinal: true });
  const settled = useDebounced(entry.text);
  const position = usePosition("Balanced");
  const text = entry.isFinal ? entry.text : settled;

  const enter = (isFinal: boolean) => (next: string) => {
    position.reset();
    setEntry({ text: next, isFinal });
  };
  return {
    destination: position.data
      ? { near: position.data }
      : { city: completePlace(text)[0] ?? text },
    typed: position.data ? "" : entry.text,
    type: enter(false),
    choose: enter(true),
    locate: () => position.mutate(),
    isLocating: position.isPending,
    hasNoPosition: position.isError,
  };
}
