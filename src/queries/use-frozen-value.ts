import { useState } from 'react';

/** Returns a query's `data`, but while `isFrozen` keeps returning the data that is already shown. */
export function useFrozenValue<Data>(data: Data | undefined, isFrozen: boolean): Data | undefined {
  const [shownData, setShownData] = useState(data);
  if (isFrozen && shownData !== undefined) return shownData;
  if (shownData !== data) setShownData(data);
  return data;
}
