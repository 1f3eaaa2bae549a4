import {onlineManager} from '@tanstack/react-query';
import {buildComplex, buildFavorite, buildProjectDetail} from '@test/factories';
import {createFakeServer} from '@test/fakeServer';
import {createUserStorage} from '@test/memoryStorage';
import {renderElement} from '@test/render';
import {act, screen, userEvent} from '@testing-library/react-native';

import {createComplexReference, createProjectReference} from '@/domain/userData';

import {FavoriteButton} from './FavoriteButton';

function renderButton(favoriteCount: number) {
  const favorites = Array.from({length: favoriteCount}, (_value, index) =>
    buildFavorite({refId: `P-${index}`}),
  );
  const userStorage = createUserStorage({favorites});
  renderElement(<FavoriteButton record={createComplexReference(buildComplex())} />, {userStorage});
  return {countFavorites: () => JSON.parse(userStorage.getItem('favorites') ?? '').value.length};
}

it('accepts the 200th favorite', async () => {
  const {countFavorites} = renderButton(199);

  await userEvent.press(screen.getByRole('button', {name: 'Add to favourites'}));

  expect(countFavorites()).toBe(200);
});

it('refuses the 201st favorite with a message', async () => {
  const {countFavorites} = renderButton(200);

  await userEvent.press(screen.getByRole('button', {name: 'Add to favourites'}));

  expect(screen.getByText('You can keep up to 200 favourites')).toBeOnTheScreen();
  expect(countFavorites()).toBe(200);
});

it('toggles a duplicate off', async () => {
  const {countFavorites} = renderButton(0);
  await userEvent.press(screen.getByRole('button', {name: 'Add to favourites'}));

  await userEvent.press(screen.getByRole('button', {name: 'Remove from favourites'}));

  expect(countFavorites()).toBe(0);
});

describe('a project that is added offline', () => {
  async function addProjectOffline() {
    const project = buildProjectDetail();
    const server = createFakeServer({'/projects/P-1': project});
    server.state = 'unreachable';
    renderElement(<FavoriteButton record={createProjectReference(project)} />, {server});
    await userEvent.press(screen.getByRole('button', {name: 'Add to favourites'}));
    const restoreConnection = async () => {
      server.state = 'normal';
      server.requests = [];
      await act(async () => onlineManager.setOnline(true));
    };
    return {server, restoreConnection};
  }

  it('is requested on reconnection, for the offline cache', async () => {
    const {server, restoreConnection} = await addProjectOffline();

    await restoreConnection();

    expect(server.requests.map(({url}) => url)).toEqual(['http://api.test/projects/P-1']);
  });

  it('is not requested if it has been removed again', async () => {
    const {server, restoreConnection} = await addProjectOffline();
    await userEvent.press(screen.getByRole('button', {name: 'Remove from favourites'}));

    await restoreConnection();

    expect(server.requests).toEqual([]);
  });
});
