import type { ReactNode } from "react";
import type { OrderItem } from "@/contract/api/orders.contract";
import { formatXof } from "@/contract/rules/money";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Picture } from "@/presentation/media/components/Picture";
import { ONE_SIZE, shopTexts } from "../shop.texts";

export function Thumbnail({ url }: { url: string | undefined }): ReactNode {
  return <Picture url={url} width={64} className="h-20 w-16 rounded-xl" />;
}

interface Props {
  item: OrderItem;
  /** Controls for the quantity, which otherwise shows in the title. */
  children?: ReactNode;
}

/** One line of a cart or an order. */
export function ArticleRow({ item, children }: Props): ReactNode {
  const t = useTexts(shopTexts);
  const { name, image, size, qty, unitPrice } = item;
  return (
    <RowCard
      leading={<Thumbnail url={image} />}
      title={children || qty === 1 ? name : `${qty} × ${name}`}
      detail={`${size === ONE_SIZE ? t.oneSize : t.sizeNamed(size)} · ${formatXof(unitPrice, useLanguage())}`}
    >
      {children}
    </RowCard>
  );
}
