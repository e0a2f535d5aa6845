import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { showToast } from '@/stores/toast';
import { useTheme } from '@/theme/use-theme';

type ExternalActions = {
  /** Opens a web address in the in-app browser, and a mailto: or tel: address in its own app. */
  openLink: (url: string) => void;
  shareItem: (item: { title: string; shareUrl: string }) => void;
};

export function useExternalActions(): ExternalActions {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return {
    openLink(url) {
      const result = /^https?:/i.test(url)
        ? openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.primary })
        : Linking.openURL(url);
      result.catch(() => showToast(t('common.linkFailed')));
    },
    shareItem({ title, shareUrl }) {
      // Android ignores `url`, so the link is part of `message`.
      Share.share({ title, message: `${title}\n${shareUrl}` }, { subject: title }).catch(() =>
        showToast(t('common.shareFailed')),
      );
    },
  };
}
