import { useTranslation } from '@/locales/use-translation';

import { Touchable, type TouchableProps } from './touchable';
import type { NewsImageState } from './use-news-image';

export type CardAction = { name: string; label: string; onPress: () => void };

type ImageCardProps = TouchableProps & {
  /** What a screen reader says for the card, in order. Empty parts are left out. */
  labelParts: (string | false | null | undefined)[];
  /** The state of the NewsImageView among `children`. */
  image: NewsImageState;
  /** The screen reader's equivalents of the card's gestures. */
  actions?: CardAction[];
};

/** A touch that starts a scroll is cancelled within this time, so the card does not flash. */
const PRESS_FEEDBACK_DELAY_MS = 80;

/** A card with a picture as one focus stop. Loading a withheld picture is one of its actions. */
export function ImageCard({ labelParts, image, actions = [], ...props }: ImageCardProps) {
  const { t } = useTranslation();
  const allActions = image.requestImage
    ? [
        ...actions,
        { name: 'loadImage', label: t('common.image.load'), onPress: image.requestImage },
      ]
    : actions;
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={allActions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        allActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
      {...props}
    />
  );
}
