import { useState, type ReactNode } from "react";
import type { StayBooking } from "@/contract/api/stays.contract";
import { cancellationTerms } from "@/contract/rules/stay-cancellation";
import { formatXof } from "@/contract/rules/money";
import type { Party } from "@/contract/rules/stay-routes";
import { cancelStay } from "@/core/stays/stays.actions";
import { Button } from "@/presentation/components/Button";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { bookingTexts } from "../bookings.texts";

export function CancelStayButton({
  booking,
  party,
}: {
  booking: StayBooking;
  party: Party;
}): ReactNode {
  const t = useTexts(bookingTexts);
  const total = formatXof(booking.total, useLanguage());
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const terms = cancellationTerms(booking, party, useServerNow(10_000));
  if (terms === "closed") return null;

  const withoutRefund = terms === "no_refund";
  const forGuest = withoutRefund ? t.withoutRefund : t.withRefund;
  return (
    <>
      <Button
        variant="danger"
        label={t.cancel}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t.cancelQuestion}
          detail={(party === "host" ? t.asHost : forGuest)(total)}
          label={withoutRefund ? t.confirmWithoutRefund : t.confirmWithRefund}
          action={() => cancelStay({ id: booking.id, withoutRefund })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
