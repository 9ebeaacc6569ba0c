import type { Pin } from "@/contract/rules/pin";

export interface MapPin extends Pin {
  id: string;
  /** For screen readers. */
  name: string;
  /** Written on the pin, such as a price. Without it, the pin is a house. */
  label?: string;
}

/** A map fills its parent and opens on all its pins. With no handler, it is a still picture. */
export interface MapViewProps {
  pins: MapPin[];
  selectedId?: string;
  onPressPin?(id: string): void;
  onPressMap?(point: Pin): void;
}
