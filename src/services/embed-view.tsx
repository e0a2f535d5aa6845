import { WebView } from 'react-native-webview';

export type EmbedViewProps = { url: string; title: string; onError: () => void };

/** Shows a third party's page. It fills its parent. */
export function DeviceEmbedView({ url, title, onError }: EmbedViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      nestedScrollEnabled
      thirdPartyCookiesEnabled={false}
      onError={onError}
    />
  );
}
