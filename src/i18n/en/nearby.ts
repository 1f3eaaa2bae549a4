export const nearby = {
  title: 'Near me',
  titleAround: 'Near {{label}}',
  radius: 'Radius',
  refreshPosition: 'Update my location',
  usePosition: 'Use my location',
  useHome: 'Use my home instead',
  setHome: 'Set my home',
  allow: 'Allow location',
  openSettings: 'Open settings',
  settingsFailed: 'Could not open settings. Use the Settings app on your phone',
  locating: 'Finding your location',
  approximatePosition: 'Approximate location: distances may be a few km off',
  settings: 'Settings',
  widen: 'Widen to {{radiusKm}} km',
  browseRegions: 'Browse by region',
  emptyHint: 'Nothing is listed within {{radiusKm}} km so far.\nOther projects may exist.',
  position: {
    requesting: {
      title: 'Allow location access',
      description:
        'Your location is used only to find projects near you. Your precise position never leaves the phone.',
    },
    denied: {
      title: 'Location permission is needed',
      description: '$t(nearby.position.requesting.description)',
    },
    blocked: {
      title: 'Location permission is off',
      description: '$t(nearby.position.requesting.description)',
    },
    disabled: {
      title: 'Location services are off',
      description: 'Turn on location services in your phone’s settings, then come back here.',
    },
    timeout: {
      title: 'Could not find your location',
      description: 'The signal can be weak indoors or underground. Try near a window or outside.',
    },
    outsideKorea: {
      title: 'You are outside Korea',
      description:
        'Only projects in Korea are listed. You can look around your home from anywhere.',
    },
  },
  list: {
    view: {distance: 'Distance', schedule: 'Schedule'},
    noneListed: 'none listed',
    subtypeLabel: '{{subtype}} {{count}}, nearest {{distance}}',
    emptyType: 'No projects are listed under {{type}}',
  },
  schedule: {
    entryCount: '{{count}} items',
    entryCount_one: '{{count}} item',
    undated: 'No date set',
    passed: 'Target passed',
    unpublished: 'No target published',
    suspended: 'Suspended',
    completed: 'Completed',
    note: 'Targets are as their sources state them. A project appears once for each of its targets.',
  },
};
