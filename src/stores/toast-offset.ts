import { create } from 'zustand';

/** The height of a bar above the tab bar, which a toast must not cover. */
export const useToastOffset = create<{ offset: number }>(() => ({ offset: 0 }));

export function setToastOffset(offset: number): void {
  useToastOffset.setState({ offset });
}
