import type { ReactNode } from "react";
import type { StayBooking } from "@/contract/api/stays.contract";
import { formatDay } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { countNights, dayInAbidjan, payoutTime } from "@/contract/rules/nights";
import { priceStay } from "@/contract/rules/stay-price";
import { stayWords } from "@/contract/rules/stay-words";
import { stayBookingQuery } from "@/core/stays/stays.actions";
import { MessageButton } from "@/presentation/chat/components/MessageButton";
import { Avatar } from "@/presentation/components/Avatar";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { BookingOverview } from "@/presentation/stays/components/BookingOverview";
import { CancelStayButton } from "@/presentation/stays/components/CancelStayButton";
import { hostingTexts } from "../hosting.texts";

function PayoutBreakdown({ booking }: { booking: StayBooking }): ReactNode {
  const t = useTexts(hostingTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const { subtotal, payout } = priceStay(booking.total - booking.fee);
  return (
    <Section title={t.yourPayout}>
      <Card>
        <FactRows
          facts={[
            {
              label: t.payoutDay,
              value: formatDay(
                dayInAbidjan(payoutTime(booking.checkIn)),
                language,
              ),
            },
            {
              label: words.nightCount(countNights(booking)),
              value: formatXof(subtotal, language),
            },
            {
              label: t.commission,
              value: `−${formatXof(subtotal - payout, language)}`,
            },
          ]}
          total={{ label: t.youReceive, value: formatXof(payout, language) }}
        />
      </Card>
    </Section>
  );
}

export function HostBookingScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(hostingTexts);
  const query = useRead(stayBookingQuery(id));
  return (
    <QueryScreen title={t.booking} query={query}>
      {(booking) => (
        <Screen title={t.booking} onRefresh={query.refetch}>
          <BookingOverview booking={booking} />
          {booking.guestName ? (
            <RowCard
              leading={<Avatar name={booking.guestName} />}
              title={booking.guestName}
              detail={t.yourGuest}
            />
          ) : null}
          {booking.guestName && booking.receiptNo ? (
            <MessageButton to="guest" about={{ bookingId: id }} />
          ) : null}
          {booking.receiptNo && !booking.refund ? (
            <PayoutBreakdown booking={booking} />
          ) : null}
          <CancelStayButton booking={booking} party="host" />
        </Screen>
      )}
    </QueryScreen>
  );
}
