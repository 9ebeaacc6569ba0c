import nodemailer from "nodemailer";
import type { Mailer } from "../platform/messaging.interface";

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A server's refusal may quote the recipient or the message, and errors go to the log. */
function withoutResponse(error: SmtpError): Error {
  const { response, responseCode, command, code } = error;
  return response
    ? new Error(`SMTP answered ${responseCode} to ${command} (${code})`)
    : error;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport(url);
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text })
        .catch((error: SmtpError) => Promise.reject(withoutResponse(error)));
    },
  };
}
