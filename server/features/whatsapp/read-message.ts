import { LANGUAGES, type Language, type Localized } from "@/contract/language";
import { parseWholeNumber } from "@/contract/rules/money";
import {
  MOBILE_OPERATORS,
  readIvorianMobile,
  type MobileOperator,
} from "@/contract/rules/phone";
import { foldText } from "@/contract/rules/text";
import { findCode } from "./chat-codes";

const MAX_LENGTH = 500;

// The first match wins, so "recharge internet" is data.
const KINDS = ["electricity", "data", "airtime"] as const;
const COMMANDS = ["stop", "cancel"] as const;

export interface Reading {
  /** Only set when a word gives it away. */
  language?: Language;
  code?: string;
  command?: (typeof COMMANDS)[number];
  kind?: (typeof KINDS)[number];
  operator?: MobileOperator;
  phone?: string;
  /** Why what looks like a phone number cannot be used. */
  problem?: Localized;
  amount?: number;
  /** Something was said about an amount, and it can be read in more than one way. */
  isAmountUnclear?: boolean;
}

type Topic = (typeof KINDS | typeof COMMANDS)[number] | "help";

const WORDS: Record<Topic, Partial<Record<Language | "both", RegExp>>> = {
  electricity: {
    fr: /\b(courant|electricite|compteur|cie)\b/,
    en: /\b(electricity|power|meter)\b/,
  },
  data: {
    fr: /\b(forfaits?|connexion)\b/,
    en: /\bbundles?\b/,
    both: /\b(internet|data|pass)\b|\d ?[mg][ob]\b/,
  },
  airtime: {
    fr: /\b(recharge[rz]|rechargement|unites?)(?![a-z])/,
    en: /\b(top ?up|airtime)(?![a-z])/,
    both: /\b(recharges?|credits?)(?![a-z])/,
  },
  stop: { fr: /^delier$/, en: /^unlink$/, both: /^stop$/ },
  cancel: { fr: /\bannule[rz]?\b|^non$/, en: /\bcancel\b|^no$/ },
  help: { fr: /\b(aide|bonjour|bonsoir|salut)\b/, en: /\bhelp\b/ },
};

const MOBILE =
  /(?<![\d+])(?:\(?(?:\+ ?|00)?225\)?[ .-]?)?0[157](?:[ ./-]?\d){8}(?!\d)/g;
/** In "07 00 00 00 0 1 500" a digit is missing, and the amount must not lend one. */
const LONE_DIGIT = /(?<!\d)\d(?!\d)/;
const FIGURES = /(?:(?<!\S)[-+])?\d+(?:[ .,/-]\d+)*[a-z]*/g;
/** Each of these changes what the figures mean. */
const MODIFIERS =
  /[€$£%]|\b(k|x|fois|times|cents?|mil|milles?|millions?|hundred|thousand|eur|euros?|usd|dollars?|pounds?|[mg][ob])\b/;
const PAYING_WITH = /\b(par|via|avec|with|by) \w+|\w+ money/g;

/** Picks the digits that were meant as a number, to say what is wrong with them. */
function explainBadNumber(figures: string): Reading {
  const groups = figures.replace(/^(\+|00)?225/, "").match(/\d+/g) ?? [];
  const starts = groups.map((_, index) => groups.slice(0, index + 1).join(""));
  const meant = starts.findLast((digits) => /^(2\d)?\d{8}$/.test(digits));
  return readIvorianMobile(meant ?? "");
}

function readFigures(text: string): Reading {
  const [mobile, ...others] = (text.match(MOBILE) ?? []).filter(
    (typed) => !LONE_DIGIT.test(typed),
  );
  if (others.length > 0) {
    return {
      problem: {
        fr: "Je recharge un seul numéro à la fois.",
        en: "I top up one number at a time.",
      },
    };
  }
  const rest = mobile ? text.replace(mobile, "|") : text;
  const figures = rest.match(FIGURES) ?? [];
  const badNumber = figures.find(
    (typed) => /^(\+|0\d)/.test(typed) || typed.replace(/\D/g, "").length >= 8,
  );
  if (badNumber) return explainBadNumber(badNumber);

  const recipient = mobile ? readIvorianMobile(mobile) : {};
  const isModified = MODIFIERS.test(rest);
  if (figures.length === 0 && !isModified) return recipient;
  const amount =
    figures.length === 1 && !isModified
      ? parseWholeNumber(figures.join())
      : null;
  return amount === null
    ? { ...recipient, isAmountUnclear: true }
    : { ...recipient, amount };
}

/** Finds what a typed message says, in any order, and leaves out whatever is in doubt. */
export function readMessage(typed: string): Reading {
  if (typed.length > MAX_LENGTH) return {};
  const text = typed
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\p{Pd}/gu, "-")
    .replace(/\s+/g, " ");
  const code = findCode(text);
  if (code) return { code };

  const words = foldText(text);
  const isSaid = (topic: Topic): boolean =>
    Object.values(WORDS[topic]).some((pattern) => pattern.test(words));
  const names = words.replace(PAYING_WITH, "").split(" ");
  return {
    language: LANGUAGES.find((language) =>
      Object.values(WORDS).some((topic) => topic[language]?.test(words)),
    ),
    command: COMMANDS.find(isSaid),
    kind: KINDS.find(isSaid),
    operator: MOBILE_OPERATORS.find((operator) => names.includes(operator)),
    ...readFigures(text),
  };
}
