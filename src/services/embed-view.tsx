import { WebView } from 'react-native-webview';

import { getApplicationId } from './app-info';

export type EmbedViewProps = { url: string; title: string; onError: () => void };

/** Shows a third party's page. It fills its parent. */
export function DeviceEmbedView({ url, title, onError }: EmbedViewProps) {
  return (
    <WebView
      // YouTube refuses to play, with error 153, unless a Referer identifies the app.
      source={{ uri: url, headers: { Referer: `https://${getApplicationId()}` } }}
      aria-label={title}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      nestedScrollEnabled
      thirdPartyCookiesEnabled={false}
      onError={onError}
      // A phone that is short of memory ends the page's process, which leaves a blank view.
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
