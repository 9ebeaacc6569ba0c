import { useQuery } from "@tanstack/react-query";
import { createElement, type ComponentType, type ReactNode } from "react";
import { codeQuery } from "@/core/api/queries";
import { QueryScreen } from "../components/layout/QueryScreen";

/**
 * A browser downloads a section when one of its screens first opens, which keeps Home light.
 * Screens that must open offline stay out of sections.
 */
function sectionOf<Screens>(
  section: string,
  load: () => Promise<Screens>,
): <Name extends keyof Screens>(name: Name) => Screens[Name] {
  const query = codeQuery(section, load);
  return (name) =>
    function OnDemandScreen(props: object): ReactNode {
      return (
        <QueryScreen query={useQuery(query)}>
          {(screens) => createElement(screens[name] as ComponentType, props)}
        </QueryScreen>
      );
    } as Screens[typeof name];
}

export const serviceScreen = sectionOf("services", () => import("./services"));
/** For hosts and staff. */
export const backOfficeScreen = sectionOf(
  "back office",
  () => import("./back-office"),
);
