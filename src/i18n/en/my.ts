export const my = {
  searchToAdd: 'Search to add.',
  undo: 'Undo',
  home: {
    emptyTitle: 'Set your home',
    emptyHint:
      'See the projects and changes within 3 km.\nIts location is stored only on this phone.',
    radius: 'projects within 3 km',
    change: 'Change',
    remove: 'Remove',
    removed: 'Your home was removed',
  },
  favorites: {
    title: 'Favourites',
    kind: {project: 'Project', line: 'Line', complex: 'Complex', region: 'Region'},
    emptyTitle: 'No favourites yet',
    emptyHint: 'Keep projects, lines, complexes and regions here.',
    showAll: 'Show all {{count}}',
    swipeHint: 'Swipe a row to the left to delete it.',
    delete: 'Delete',
    removed: 'No longer listed',
    asOf: 'as of {{date}}',
  },
  settings: {
    language: 'Language',
    languageHint: 'Names of projects and regions stay as published.',
    theme: 'Theme',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
    analytics: 'Send usage statistics',
    analyticsHint: 'They hold neither your location nor your searches',
  },
  clear: {
    label: 'Clear all local data',
    title: 'Clear all local data?',
    message:
      'This deletes your home, favourites, recent searches and offline data, and resets every setting, including usage statistics. It cannot be undone.',
    confirm: 'Clear all',
    done: 'All local data was cleared',
  },
};
