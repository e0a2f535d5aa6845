import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceEmbedView } from './embed-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));

function renderEmbed() {
  const onError = jest.fn();
  render(<DeviceEmbedView url="https://video.example/embed/1" title="Clip" onError={onError} />);
  return { webView: screen.getByLabelText('Clip'), onError };
}

it('identifies the app in the Referer header', () => {
  const { webView } = renderEmbed();

  expect(webView.props.source.headers).toEqual({ Referer: 'https://org.lokdhara.app' });
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as an error',
  (eventName) => {
    const { webView, onError } = renderEmbed();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
