import type { ReactNode } from "react";
import {
  MAX_PRODUCT_PHOTOS,
  productFormSchema,
  type StockedProduct,
  type TypedProduct,
} from "@/contract/api/drop-editor.contract";
import { compareSizes } from "@/contract/rules/drops";
import {
  addProduct,
  removeProduct,
  updateProduct,
} from "@/core/shop/shop-admin.actions";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { AmountField } from "@/presentation/components/forms/AmountField";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { MediaField } from "@/presentation/media/components/MediaField";
import { dropEditorTexts } from "../drop-editor.texts";
import { SupplyField } from "./SupplyField";

const NEW_PRODUCT: TypedProduct = {
  name: "",
  description: "",
  priceXof: "",
  photos: [],
  sizes: ["S", "M", "L"].map((size) => ({ size, supply: "" })),
};

function toTypedProduct({
  name,
  description,
  priceXof,
  images,
  sizes,
}: StockedProduct): TypedProduct {
  return {
    name,
    description,
    priceXof,
    photos: images.map((url) => ({ type: "photo", url })),
    sizes: sizes
      .map(({ size, supply }) => ({ size, supply }))
      .sort((a, b) => compareSizes(a.size, b.size)),
  };
}

interface Props {
  dropId: string;
  /** Undefined for a new product. */
  product: StockedProduct | undefined;
  onClose(): void;
}

export function ProductSheet({ dropId, product, onClose }: Props): ReactNode {
  const t = useTexts(dropEditorTexts);
  const form = useSchemaForm(
    productFormSchema,
    product ? toTypedProduct(product) : NEW_PRODUCT,
  );
  const { control } = form;
  return (
    <FormSheet
      title={product ? t.editProduct : t.addProduct}
      form={form}
      save={async (values) => {
        await (product
          ? updateProduct({ ...values, id: product.id })
          : addProduct({ ...values, id: dropId }));
      }}
      onClose={onClose}
    >
      <MediaField
        control={control}
        name="photos"
        label={t.photos}
        hint={t.photosHint}
        max={MAX_PRODUCT_PHOTOS}
      />
      <TextField control={control} name="name" label={t.name} />
      <AmountField control={control} name="priceXof" label={t.price} />
      <SupplyField control={control} stored={product?.sizes ?? []} />
      <TextField
        control={control}
        name="description"
        label={t.description}
        multiline
      />
      {product && (
        <ConfirmButton
          label={t.removeProduct}
          title={t.removeTitle(product.name)}
          detail={t.removeDetail}
          action={() => removeProduct({ id: product.id })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
