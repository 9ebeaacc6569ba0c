import { Redirect, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useRole } from "@/presentation/auth/hooks/useRole";

/** No admin screen is drawn for anyone else. The server checks the role again on each call. */
export function StaffOnly(): ReactNode {
  return useRole() === "staff" ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <Redirect href="/" />
  );
}
