import type { ReactNode } from "react";
import { retryFailedQueries } from "@/core/api/query-client";
import { useErrorText } from "../../hooks/useErrorText";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Loadable } from "../../hooks/useRead";
import { useTexts } from "../../hooks/useTexts";
import { commonTexts } from "../common.texts";
import { EmptyState } from "./EmptyState";
import { LoadingRows } from "./LoadingRows";

interface Props<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Data wins whenever there is some, even old; otherwise offline, an error or a skeleton shows. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const t = useTexts(commonTexts);
  const isOnline = useIsOnline();
  const errorText = useErrorText(query.error);

  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t.needsNetwork}
        detail={t.needsNetworkDetail}
      />
    );
  if (!errorText) return <LoadingRows />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="failure"
      title={t.loadFailed}
      detail={errorText}
      action={{
        label: t.retry,
        // The outage also hit the parts of the screen that show no error of their own.
        onPress: () => Promise.all([query.refetch(), retryFailedQueries()]),
      }}
    />
  );
}
