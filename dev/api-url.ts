/** The development API listens on Expo's host, one port above Expo's. */
export function getDevelopmentApiUrl(expoHost: string): string {
  const { hostname, port } = new URL(`http://${expoHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}
