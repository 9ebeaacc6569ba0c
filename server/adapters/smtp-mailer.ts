import nodemailer from "nodemailer";
import type { Mailer } from "../platform/messaging.interface";

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport(url);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject,
        text,
      });
    },
  };
}
