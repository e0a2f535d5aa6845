import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { createPersistedStore } from '@/stores/persisted-store';

import { FEEDBACK_TYPES, type FeedbackValues } from './feedback-rules';

export const BLANK_VALUES: FeedbackValues = { type: 'suggestion', message: '', replyEmail: '' };

const formValuesStore = createPersistedStore<FeedbackValues>({
  name: 'feedback-form',
  version: 1,
  schema: v.object({
    type: v.picklist(FEEDBACK_TYPES),
    message: v.string(),
    replyEmail: v.string(),
  }),
  initialState: BLANK_VALUES,
});

/** Returns the form, whose typed text survives leaving the screen and a restart of the app. */
export function useFeedbackForm(): UseFormReturn<FeedbackValues> {
  const [defaultValues] = useState(formValuesStore.getState);
  const form = useForm({ defaultValues });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void formValuesStore.saveState(values),
      }),
    [subscribe],
  );

  return form;
}
