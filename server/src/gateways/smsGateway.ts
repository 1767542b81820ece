export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
}

export interface SmsGateway {
  /** Resolves when the gateway has accepted the message; rejects with an `SmsError` otherwise. */
  sendSms(message: SmsMessage): Promise<void>;
}

export class SmsError extends Error {
  constructor(
    /** The gateway's HTTP status, or `unreachable`. */
    readonly code: string,
    readonly isRetryable: boolean,
  ) {
    super(`The SMS gateway did not accept the message: ${code}`);
  }
}
