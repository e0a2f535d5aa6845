import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged. A release build stops here unless its API address is https. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_API_URL to be an https:// address; got "${apiUrl}".`,
    );
  }
  return config;
}
