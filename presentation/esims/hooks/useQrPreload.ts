import { queryOptions, useQuery } from "@tanstack/react-query";
import { esimsQuery } from "@/core/esims/esims.actions";

/** A query rather than `lazy`, so that a failed download is tried again and crashes no screen. */
export const qrLibraryQuery = queryOptions({
  queryKey: ["qr-library"],
  queryFn: async () => ({
    QrCode: (await import("react-native-qrcode-svg")).default,
  }),
  networkMode: "offlineFirst",
  retry: true,
  retryDelay: 3000,
  staleTime: "static",
  gcTime: Infinity,
});

/** A browser downloads the QR library on demand, so it is fetched as soon as there is an eSIM to show offline. */
export function useQrPreload(): void {
  const { data: esims = [] } = useQuery({ ...esimsQuery, enabled: false });
  useQuery({ ...qrLibraryQuery, enabled: esims.length > 0 });
}
