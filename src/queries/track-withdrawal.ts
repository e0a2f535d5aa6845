import { hasHttpStatus } from '@/api/errors';
import type { ItemKind } from '@/domain/retention';
import type { FileService } from '@/services/files';
import { addWithdrawal, removeWithdrawal } from '@/stores/withdrawals';

/** Settles like `request`, after recording from its reply whether the item is withdrawn. */
export async function trackWithdrawal<Item>(
  files: FileService,
  kind: ItemKind,
  itemId: string,
  request: Promise<Item>,
): Promise<Item> {
  try {
    const item = await request;
    removeWithdrawal(kind, itemId);
    return item;
  } catch (error) {
    if (hasHttpStatus(error, 410)) await addWithdrawal(files, kind, itemId);
    throw error;
  }
}
