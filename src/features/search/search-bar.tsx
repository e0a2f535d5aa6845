import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { BackButton } from '@/components/top-bars';
import { useTranslation } from '@/locales/use-translation';
import {
  PAGE_MARGIN,
  pageColumn,
  spacing,
  TOP_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '@/theme/metrics';
import { BAR_FONT_SCALE_LIMIT, getTextStyle } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { MAXIMUM_QUERY_LENGTH } from './query-limits';

type SearchBarProps = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export function SearchBar({ label, text, onChangeText, onSubmit }: SearchBarProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <BackButton />
      <View
        style={[styles.field, { borderBottomColor: isFocused ? colors.primary : colors.border }]}
      >
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={text}
          maxLength={MAXIMUM_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          // An English keyboard would replace romanised Hindi with English words.
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior="submit"
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textSecondary"
            label={t('search.clear')}
            onPress={clearText}
            style={styles.clearButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...pageColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOP_BAR_HEIGHT,
    marginBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: PAGE_MARGIN,
  },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontSize: getTextStyle('headline', false).fontSize,
    // The underline marks the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'flex-end' },
});
