export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  isOpened: boolean;
}

export interface PushGateway {
  /** Resolves to null when permission is denied. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
