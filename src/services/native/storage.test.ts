import {createMmkvStorage} from './storage';

// react-native-mmkv substitutes its own mock under Jest, but still imports the Nitro runtime.
jest.mock('react-native-nitro-modules', () => ({}));

it('reads a value that it wrote', () => {
  const storage = createMmkvStorage('user');

  storage.setItem('home', '나루마을');

  expect(storage.getItem('home')).toBe('나루마을');
});

it('removes one key', () => {
  const storage = createMmkvStorage('user');
  storage.setItem('home', '1');
  storage.setItem('theme', '2');

  storage.removeItem('home');

  expect(storage.getKeys()).toEqual(['theme']);
});

it('clears every key', () => {
  const storage = createMmkvStorage('user');
  storage.setItem('home', '1');

  storage.clear();

  expect(storage.getKeys()).toEqual([]);
});
