import { randomInt } from "node:crypto";
import { chatUrl, type ChatInvitation } from "@/contract/api/whatsapp.contract";

// No look-alikes, as a code may be read out over the phone. Sixteen of these hold 79 bits.
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const TYPED_CODE = /\bsmg((?:[ -]*[a-z2-9]){16})(?![a-z\d])/i;

const formatCode = (symbols: string): string =>
  `SMG${symbols.replace(/.{4}/g, "-$&")}`;

export function newInvitation(number: string): ChatInvitation {
  const symbols = Array.from(
    { length: 16 },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  const code = formatCode(symbols.join(""));
  return { code, number, url: chatUrl(number, code) };
}

export function findCode(text: string): string | undefined {
  const symbols = TYPED_CODE.exec(text)?.[1];
  return symbols && formatCode(symbols.replace(/[ -]/g, "").toUpperCase());
}
