import {buildComplex, buildFavorite} from '@test/factories';
import {createUserStorage} from '@test/memoryStorage';
import {renderElement} from '@test/render';
import {screen, userEvent} from '@testing-library/react-native';

import {createComplexReference} from '@/domain/userData';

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
