export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is E.164. An undelivered message may be dropped after `validMinutes`. */
  send(
    sms: { to: string; text: string; validMinutes?: number },
    signal: AbortSignal,
  ): Promise<void>;
}
