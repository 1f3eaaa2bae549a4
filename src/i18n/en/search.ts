export const search = {
  placeholder: 'Address, region, project, complex',
  homePlaceholder: 'Your complex or address',
  clear: 'Clear search',
  offline: 'Search needs a connection',
  tooLong: 'A search can have up to {{count}} characters',
  group: {addresses: 'Addresses', regions: 'Regions', projects: 'Projects', complexes: 'Complexes'},
  showMore: 'Show {{count}} more',
  households: '{{value}} households',
  province: 'Province',
  introTitle: 'Which neighbourhood?',
  introHint:
    'Search in Korean for a complex, address, line or station. Initial consonants (ㄹㅁㅇ) work too.',
  homeIntroTitle: 'Find your home',
  homeIntroHint: 'No unit number is needed.\nYour home is stored only on this phone.',
  noResults: 'No results',
  noResultsHint: 'Try part of the name, a road or a neighbourhood.',
  recent: {title: 'Recent searches', remove: 'Delete {{text}}', removeAll: 'Delete all'},
};
