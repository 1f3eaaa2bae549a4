import {useQueryClient} from '@tanstack/react-query';
import {buildFavorite, buildHome} from '@test/factories';
import {createMemoryStorage, createUserStorage} from '@test/memoryStorage';
import {renderScreen} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';
import {useStore} from 'jotai';

import {getInstallId} from '@/api/installId';
import {pendingEventsAtom} from '@/atoms/analytics';
import {userPositionAtom} from '@/atoms/userPosition';

import {SettingsSection} from './components/SettingsSection';

function renderSettings() {
  const onRender = jest.fn();
  function Settings() {
    onRender({store: useStore(), queryClient: useQueryClient()});
    return <SettingsSection />;
  }
  const userStorage = createUserStorage({home: buildHome(), favorites: [buildFavorite()]});
  const cacheStorage = createMemoryStorage({'query-["regions"]': '{}'});
  renderScreen(Settings, {userStorage, cacheStorage});
  const {store, queryClient} = onRender.mock.lastCall[0];
  return {userStorage, cacheStorage, store, queryClient};
}

async function answerClearConfirmation(answer: 'Clear all' | 'Cancel') {
  await userEvent.press(screen.getByRole('button', {name: 'Clear all local data'}));
  await userEvent.press(screen.getByRole('button', {name: answer}));
}

it("overrides the phone's language", async () => {
  renderSettings();
  await userEvent.press(screen.getByRole('button', {name: /Language/}));

  await userEvent.press(screen.getByRole('radio', {name: '한국어'}));

  expect(screen.getByText('데이터 안내')).toBeOnTheScreen();
});

it("overrides the phone's theme", async () => {
  renderSettings();
  await userEvent.press(screen.getByRole('button', {name: /Theme/}));

  await userEvent.press(screen.getByRole('radio', {name: 'Dark'}));

  expect(screen.getByText('Data notice')).toHaveStyle({color: '#F1F3F8'});
});

it('stores the analytics switch', async () => {
  const {userStorage} = renderSettings();

  await userEvent.press(screen.getByRole('switch', {checked: true}));

  expect(userStorage.getItem('isAnalyticsEnabled')).toBe('{"version":1,"value":false}');
});

describe('Clear all local data', () => {
  it('deletes nothing when it is cancelled', async () => {
    const {userStorage} = renderSettings();

    await answerClearConfirmation('Cancel');

    expect(userStorage.getKeys()).toEqual(['home', 'favorites']);
  });

  it('empties both storages', async () => {
    const {userStorage, cacheStorage} = renderSettings();

    await answerClearConfirmation('Clear all');

    expect([...userStorage.getKeys(), ...cacheStorage.getKeys()]).toEqual([]);
  });

  it('leaves analytics off', async () => {
    renderSettings();
    await userEvent.press(screen.getByRole('switch'));

    await answerClearConfirmation('Clear all');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('replaces the InstallId', async () => {
    const {userStorage} = renderSettings();
    const oldInstallId = getInstallId(userStorage);

    await answerClearConfirmation('Clear all');

    expect(getInstallId(userStorage)).not.toBe(oldInstallId);
  });

  it('discards the state that is only in memory', async () => {
    const {store, queryClient} = renderSettings();
    store.set(userPositionAtom, {lat: 37.5, lng: 127.1});
    store.set(pendingEventsAtom, [{name: 'favorite_added'}]);
    queryClient.setQueryData(['regions'], []);

    await answerClearConfirmation('Clear all');

    expect(store.get(userPositionAtom)).toBeNull();
    expect(store.get(pendingEventsAtom)).toEqual([]);
    expect(queryClient.getQueryData(['regions'])).toBeUndefined();
  });
});
