import type {
  PushNotification,
  PushPermission,
  PushService,
  PushTap,
} from '@/services/push/push-service';

export const FAKE_DEVICE_TOKEN = 'fake-device-token';

/** In-memory `PushService` for tests and the dev entries. It grants permission by default. */
export class FakePushService implements PushService {
  isRegistered = false;
  permissionRequestCount = 0;

  private permission: PushPermission = 'granted';
  private registrationError: Error | null = null;
  private launchTap: PushTap | null = null;
  private readonly notificationHandlers = new Set<(notification: PushNotification) => void>();
  private readonly tapHandlers = new Set<(tap: PushTap) => void>();

  async requestPermission(): Promise<PushPermission> {
    this.permissionRequestCount += 1;
    return this.permission;
  }

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<string> {
    if (this.registrationError) {
      throw this.registrationError;
    }
    this.isRegistered = true;
    return FAKE_DEVICE_TOKEN;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onNotification(handler: (notification: PushNotification) => void): () => void {
    this.notificationHandlers.add(handler);
    return () => this.notificationHandlers.delete(handler);
  }

  onTap(handler: (tap: PushTap) => void): () => void {
    this.tapHandlers.add(handler);
    const { launchTap } = this;
    if (launchTap) {
      this.launchTap = null;
      handler(launchTap);
    }
    return () => this.tapHandlers.delete(handler);
  }

  /** Simulates the reader's answer to the prompt, or a change in the system settings. */
  setPermission(permission: PushPermission): void {
    this.permission = permission;
  }

  /** Makes `register` reject with `error` until it is set to null. */
  setRegistrationError(error: Error | null): void {
    this.registrationError = error;
  }

  /** Delivers regardless of registration, as a transport can with an alert already in flight. */
  emitAlert(notification: PushNotification): void {
    this.notificationHandlers.forEach((handler) => handler(notification));
  }

  /** A tap emitted before any `onTap` call simulates a cold start. */
  emitTap(tap: PushTap): void {
    if (this.tapHandlers.size === 0) {
      this.launchTap = tap;
    }
    this.tapHandlers.forEach((handler) => handler(tap));
  }
}
