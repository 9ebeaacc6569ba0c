import type { ReactNode } from "react";
import { Picture } from "@/presentation/media/components/Picture";

export function HomeThumbnail({
  url,
}: {
  url: string | null | undefined;
}): ReactNode {
  return <Picture url={url} width={80} className="h-16 w-16 rounded-xl" />;
}
