export interface Mail {
  to: string;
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
  /** Rejects with a `SendFailure`. */
  send(message: Message): Promise<void>;
}

/** A channel that the operator has not set up is absent. */
export interface Channels {
  mail?: Channel<Mail>;
  sms?: Channel<Text>;
}

/** Its message is a sentence for a parent, and holds no address. */
export class SendFailure extends Error {
  /** Whether the same message may go through later. */
  readonly isPassing: boolean;

  constructor(message: string, isPassing: boolean, options?: ErrorOptions) {
    super(message, options);
    this.isPassing = isPassing;
  }
}
