import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { GroupHeading } from '@/components/list-row';
import { ScreenFrame } from '@/components/screen-frame';
import { StackTopBar } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';
import { pageColumn, spacing } from '@/theme/metrics';

import { DraftRow } from './draft-row';
import { useDrafts } from './drafts';
import { FeedbackForm } from './feedback-form';
import { useSendingDraftId } from './feedback-queue';
import { SubmissionNotice } from './submission-notice';

export function FeedbackScreen() {
  const { t } = useTranslation();
  const drafts = useDrafts((state) => state.drafts);
  const sendingDraftId = useSendingDraftId();
  const scrollViewRef = useRef<ScrollView>(null);
  const [submittedId, setSubmittedId] = useState<string | null>(null);
  const submittedDraft = drafts.find(({ id }) => id === submittedId);

  function showNotice(draftId: string | null) {
    setSubmittedId(draftId);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScreenFrame>
      <StackTopBar title={t('feedback.title')} />
      {/* An edge-to-edge Android window is not resized for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {submittedDraft && <SubmissionNotice draft={submittedDraft} />}
          <FeedbackForm isSending={sendingDraftId === submittedDraft?.id} onSubmit={showNotice} />
          {drafts.length > 0 && <GroupHeading title={t('feedback.history')} />}
          {drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...pageColumn, paddingBottom: spacing.xxl },
});
