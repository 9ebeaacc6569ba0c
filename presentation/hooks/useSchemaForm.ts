import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { errorMaps } from "@/contract/field-messages";
import { useLanguage } from "./useTexts";

/** A form checked by one of the contract's schemas, with messages in the user's language. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const resolver = zodResolver(schema as z.ZodTypeAny, {
    errorMap: errorMaps[useLanguage()],
  });
  return useForm<Values, unknown, Output>({
    resolver: resolver as Resolver<Values, unknown, Output>,
    defaultValues,
  });
}
