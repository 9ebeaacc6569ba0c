import { useQuery } from "@tanstack/react-query";
import { codeQuery } from "@/core/api/queries";
import { esimsQuery } from "@/core/esims/esims.actions";

export const qrLibraryQuery = codeQuery("qr", async () => ({
  QrCode: (await import("react-native-qrcode-svg")).default,
}));

/** A browser downloads the QR library on demand, so it is fetched as soon as there is an eSIM to show offline. */
export function useQrPreload(): void {
  const { data: esims = [] } = useQuery({ ...esimsQuery, enabled: false });
  useQuery({ ...qrLibraryQuery, enabled: esims.length > 0 });
}
