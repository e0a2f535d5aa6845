/** `denied` also covers a permission that has not been requested yet. */
export type PushPermission = 'granted' | 'denied';

export type PushNotification = { articleId: string; title: string };

export type PushTap = { articleId: string };

type Unsubscribe = () => void;

/** Delivers breaking alerts. The rest of the app does not depend on the transport. */
export type PushService = {
  /** Shows the system prompt if the system still allows it, and returns the outcome. */
  requestPermission(): Promise<PushPermission>;
  /** Returns the current permission without a prompt. */
  getPermission(): Promise<PushPermission>;
  /** Starts delivery and returns the device token for `POST /devices`. Idempotent. */
  register(): Promise<string>;
  /** Stops delivery and removes delivered notifications. Idempotent. */
  unregister(): Promise<void>;
  /** Calls `handler` for an alert that arrives while the app is in the foreground. */
  onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
  /** Calls `handler` once per tapped notification, including the one that launched the app. */
  onTap(handler: (tap: PushTap) => void): Unsubscribe;
};
