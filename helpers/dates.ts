export * from "@/contract/rules/dates";
