/** What a browser cannot detect or ask for. Each switch is a localStorage item, `dev:<name>`. */
export type Switches = {
  network: 'wifi' | '4g' | '2g' | 'offline';
  gallery: 'granted' | 'denied';
  notifications: 'granted' | 'denied';
};

const DEFAULT_SWITCHES: Switches = {
  network: 'wifi',
  gallery: 'granted',
  notifications: 'granted',
};

export function readSwitch<Name extends keyof Switches>(name: Name): Switches[Name] {
  return (localStorage.getItem(`dev:${name}`) as Switches[Name] | null) ?? DEFAULT_SWITCHES[name];
}
