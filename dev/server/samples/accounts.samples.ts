import type { Role } from "@/contract/api/users.contract";
import { html } from "@/contract/rules/html";
import { formatPhone } from "@/contract/rules/phone";
import type { Platform } from "@/server/platform/platform.interface";
import { sql } from "@/server/platform/sql";
import type { DevPanel } from "../dev-page";

interface SampleAccount {
  id: string;
  name: string;
  phone: string;
  email: string;
  country: string;
}

export const SAMPLE_ACCOUNTS: Record<Role, SampleAccount> = {
  customer: {
    id: "00000000-0000-4000-8000-000000000001",
    name: "Awa Koné",
    phone: "+2250799000001",
    email: "awa@somogo.test",
    country: "FR",
  },
  host: {
    id: "00000000-0000-4000-8000-000000000002",
    name: "Yao N’Guessan",
    phone: "+2250799000002",
    email: "yao@somogo.test",
    country: "CI",
  },
  staff: {
    id: "00000000-0000-4000-8000-000000000003",
    name: "Mariam Traoré",
    phone: "+2250799000003",
    email: "mariam@somogo.test",
    country: "CI",
  },
};

export function addSampleAccounts({
  platform,
}: {
  platform: Platform;
}): Promise<void> {
  return platform.db.transaction((tx) => {
    for (const [role, { id, name, phone, email, country }] of Object.entries(
      SAMPLE_ACCOUNTS,
    )) {
      tx.queue(sql`
        insert into users (id, name, phone, email, country, role, created_at)
        values (${id}, ${name}, ${phone}, ${email}, ${country}, ${role}, ${tx.now})`);
    }
  });
}

export const loginsPanel: DevPanel = {
  title: "Test logins",
  render: () =>
    html`<p>
        Sign in with one of these, or with any other number or address. The code
        shows below.
      </p>
      ${Object.entries(SAMPLE_ACCOUNTS).map(
        ([role, { name, phone, email }]) =>
          html`<div class="card">
            <strong>${name}</strong> <small>${role}</small
            ><br />${formatPhone(phone)} · ${email}
          </div>`,
      )}`,
};
