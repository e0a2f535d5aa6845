import { Controller, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SegmentedControl } from '@/components/segmented-control';
import { useTranslation } from '@/locales/use-translation';
import { useServices } from '@/services/services';
import { PAGE_MARGIN, spacing } from '@/theme/metrics';

import { addDraft } from './drafts';
import { sendQueuedDrafts } from './feedback-queue';
import {
  FEEDBACK_TYPES,
  type FeedbackValues,
  getMessageLength,
  isValidReplyEmail,
  MESSAGE_LENGTH,
} from './feedback-rules';
import { TextField } from './text-field';
import { BLANK_VALUES, useFeedbackForm } from './use-feedback-form';

type FeedbackFormProps = {
  isSending: boolean;
  /** `draftId` is null if the draft could not be stored. */
  onSubmit: (draftId: string | null) => void;
};

export function FeedbackForm({ isSending, onSubmit }: FeedbackFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { control, handleSubmit, reset, trigger } = useFeedbackForm();
  const { errors, isSubmitting } = useFormState({ control });

  async function submitValues(values: FeedbackValues) {
    Keyboard.dismiss();
    const draftId = await addDraft(values);
    onSubmit(draftId);
    if (draftId === null) return;
    reset(BLANK_VALUES);
    void sendQueuedDrafts(api);
  }

  function validateMessage(message: string) {
    const length = getMessageLength(message);
    if (length < MESSAGE_LENGTH.minimum) return t('feedback.errors.tooShort', MESSAGE_LENGTH);
    return length <= MESSAGE_LENGTH.maximum || t('feedback.errors.tooLong', MESSAGE_LENGTH);
  }

  // `maxLength` would cut pasted text, so the limit is reported as soon as it is exceeded.
  function handleMessageChange({ target }: { target: { value: string } }) {
    const isTooLong = getMessageLength(target.value) > MESSAGE_LENGTH.maximum;
    if (isTooLong || errors.message) void trigger('message');
  }

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedControl
            label={t('feedback.typeLabel')}
            options={FEEDBACK_TYPES.map((value) => ({
              value,
              label: t(`feedback.types.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="message"
        rules={{ validate: validateMessage, onChange: handleMessageChange }}
        label={t('feedback.messageLabel')}
        placeholder={t('feedback.messagePlaceholder')}
        formatCounter={(message) => `${getMessageLength(message)} / ${MESSAGE_LENGTH.maximum}`}
        multiline
        style={styles.message}
      />
      <TextField
        control={control}
        name="replyEmail"
        rules={{ validate: (text) => isValidReplyEmail(text) || t('feedback.errors.email') }}
        label={t('feedback.emailLabel')}
        placeholder={t('feedback.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AppText variant="caption" color="textSecondary">
        {t('feedback.attachedDetails')}
      </AppText>
      <Button
        label={t('feedback.send')}
        isBusy={isSubmitting || isSending}
        onPress={handleSubmit(submitValues)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm },
  // Past maxHeight the field scrolls, so that it fits above the keyboard on a small phone.
  message: { minHeight: 150, maxHeight: 200, textAlignVertical: 'top' },
});
