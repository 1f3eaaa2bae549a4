import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {DataNoticeScreen} from '.';

it('says that projects may change or stop', () => {
  renderScreen(DataNoticeScreen);

  expect(screen.getByText('Projects may change or stop')).toBeOnTheScreen();
});

it('states the main and the fallback size thresholds of a subtype', async () => {
  renderScreen(DataNoticeScreen);

  await userEvent.press(screen.getByRole('radio', {name: 'Infrastructure'}));

  expect(screen.getByTestId('rule-card-hospital')).toHaveTextContent(
    /beds.*800\+.*301\+.*100\+.*floor area.*100,000\+.*30,000\+.*5,000\+/,
  );
});

it("opens OpenStreetMap's copyright page from its credit", async () => {
  const {onNavigate} = renderScreen(DataNoticeScreen);

  await userEvent.press(screen.getByRole('button', {name: /OpenStreetMap contributors/}));

  expect(onNavigate.mock.lastCall[0].payload.params.url).toBe(
    'https://www.openstreetmap.org/copyright',
  );
});
