import type { ReactNode } from "react";
import { calendarEndpoints } from "@/contract/api/calendars.contract";
import { Button } from "@/presentation/components/Button";
import { commonTexts } from "@/presentation/components/common.texts";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { calendarTexts } from "../calendar.texts";
import { NightlyPriceField } from "./NightlyPriceField";

const priceForm = calendarEndpoints.setUsualPrice.input.omit({ id: true });

interface Props {
  title: string;
  priceXof: number;
  save(priceXof: number): Promise<unknown>;
  /** Offered when the nights have a price of their own. */
  reset?(): Promise<unknown>;
  onClose(): void;
}

export function PriceSheet({
  title,
  priceXof,
  save,
  reset,
  onClose,
}: Props): ReactNode {
  const t = useTexts(calendarTexts);
  const common = useTexts(commonTexts);
  const form = useSchemaForm(priceForm, { priceXof });
  const write = useWrite((change: () => Promise<unknown>) => change(), {
    form,
    onSuccess: onClose,
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <NightlyPriceField control={form.control} name="priceXof" />
      <WriteButton
        write={write}
        label={common.save}
        onPress={form.handleSubmit((typed) =>
          write.run(() => save(typed.priceXof)),
        )}
      />
      {reset && (
        <Button
          variant="link"
          label={t.backToUsual}
          disabled={write.isDisabled}
          onPress={() => write.run(reset)}
        />
      )}
    </Sheet>
  );
}
