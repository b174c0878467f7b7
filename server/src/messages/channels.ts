export interface Mail {
  to: string;
  replyTo?: string;
  /** With angle brackets. Mail systems can discard a second copy that has the same one. */
  messageId?: string;
  subject: string;
  text: string;
  html?: string;
  /** Where a mail program's own Unsubscribe button posts. */
  unsubscribeUrl?: string;
}

export interface Text {
  /** E.164. */
  to: string;
  text: string;
}

export interface Channel<Message> {
  /** Rejects with a `SendFailure`. Aborting `signal` closes the connection, and fails as a lost one does. */
  send(message: Message, signal?: AbortSignal): Promise<void>;
}

/** A channel that the operator has not set up is absent. */
export interface Channels {
  mail?: Channel<Mail>;
  sms?: Channel<Text>;
}

export const CONNECT_TIMEOUT_MS = 15_000;
/** RFC 5321 allows a mail server ten minutes to acknowledge a message. */
export const REPLY_TIMEOUT_MS = 10 * 60_000;

/**
 * `transient`: the message was not accepted, and a retry may succeed. `permanent`: it was refused. `unconfirmed`: it was
 * transmitted and never acknowledged, so a retry could deliver it twice.
 */
export type FailureKind = 'transient' | 'permanent' | 'unconfirmed';

/** Its message is a sentence for a parent, and holds no address. The log gets the `code` of its `cause`. */
export class SendFailure extends Error {
  readonly kind: FailureKind;

  constructor(message: string, kind: FailureKind, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}
