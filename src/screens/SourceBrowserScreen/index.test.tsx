import {renderScreen} from '@test/render';
import {act, screen, userEvent} from '@testing-library/react-native';

import type {WebPageViewProps} from '@/services/types';

import {SourceBrowserScreen} from '.';

function renderBrowser(url = 'https://example.org/notice') {
  const WebPageView = jest.fn<null, [WebPageViewProps]>(() => null);
  const {services} = renderScreen(SourceBrowserScreen, {WebPageView, params: {url, title: '고시'}});
  return {services, WebPageView, getPageProps: () => WebPageView.mock.lastCall![0]};
}

it('shows the host name of the current page', () => {
  const {getPageProps} = renderBrowser();

  act(() => getPageProps().onUrlChange('https://www.example.net/moved'));

  expect(screen.getByText('www.example.net')).toBeOnTheScreen();
});

it('shows progress until the page has loaded', () => {
  const {getPageProps} = renderBrowser();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  act(() => getPageProps().onProgress(1));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('loads the page again after an error', async () => {
  const {getPageProps} = renderBrowser();
  act(() => getPageProps().onError());

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it.each(['http://example.org/notice', 'https://example.org/plan.hwp'])(
  'hands %s to the system browser',
  async url => {
    const {services, WebPageView} = renderBrowser(url);

    await userEvent.press(screen.getByRole('button', {name: 'Open in browser'}));

    expect(WebPageView).not.toHaveBeenCalled();
    expect(services.openExternalUrl).toHaveBeenCalledWith(url);
  },
);

it('offers no way to open another scheme', () => {
  const {WebPageView} = renderBrowser('tel:0212345678');

  expect(WebPageView).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', {name: 'Open in browser'})).toBeNull();
});

it('refuses a link to another scheme', () => {
  expect(renderBrowser().getPageProps().onLinkRequest('intent://scan')).toBe(false);
});

it('explains a link to a document', () => {
  const {getPageProps} = renderBrowser();

  act(() => void getPageProps().onLinkRequest('https://example.org/plan.pdf'));

  expect(screen.getByRole('heading', {name: 'This is a document file'})).toBeOnTheScreen();
});

it('offers the system browser for an address that responds with a file', async () => {
  const {getPageProps, services} = renderBrowser();
  act(() => getPageProps().onDownload('https://example.org/download?id=1'));

  // The first button of this name is in the screen's header.
  await userEvent.press(screen.getAllByRole('button', {name: 'Open in browser'})[1]);

  expect(services.openExternalUrl).toHaveBeenCalledWith('https://example.org/download?id=1');
});
