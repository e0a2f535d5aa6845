import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/bottom-sheet';
import { Button } from '@/components/button';
import { RadioRow } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';

import { radioController, useRadioSession } from './live-controller';

const MINUTE_COUNTS = [null, 15, 30, 60];

export function SleepTimerButton() {
  const { t } = useTranslation();
  const sleepTimer = useRadioSession(({ state }) => state.sleepTimer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('live.sleepTimer.title');

  function selectDuration(minuteCount: number | null) {
    radioController.dispatchEvent({ type: 'setSleepTimer', minuteCount });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        label={title}
        variant={sleepTimer ? 'primary' : 'secondary'}
        icon={sleepTimer ? 'moon' : 'moon-outline'}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {MINUTE_COUNTS.map((minuteCount) => (
            <RadioRow
              key={String(minuteCount)}
              title={
                minuteCount === null
                  ? t('live.sleepTimer.off')
                  : t('live.sleepTimer.duration', { minuteCount })
              }
              isSelected={minuteCount === (sleepTimer?.minuteCount ?? null)}
              onPress={() => selectDuration(minuteCount)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
