export const complex = {
  completionYear: 'built in {{year}}',
  households: 'Households',
  explainHint: 'Explains this ratio',
  siteArea: 'Land of the complex',
  floorAreaRatio: {
    name: 'Floor area ratio',
    explanation:
      'How much floor space is built for the size of the land. A higher number means taller or denser buildings on the same land.',
    measuredArea: 'All floors above ground',
  },
  coverageRatio: {
    name: 'Coverage ratio',
    explanation:
      'The building coverage ratio is how much of the land the buildings cover, seen from above. A lower number means more open ground between them.',
    measuredArea: 'Covered by buildings',
  },
  missingRatio: 'No value is listed for this complex yet.',
  nearbyProjects: '{{count}} projects nearby',
  nearbyProjects_one: '{{count}} project nearby',
  radiusCaption: 'within 3 km · straight line',
  location: 'Location',
  districtProjects: 'Projects in {{region}}',
  home: {
    current: 'This is my home',
    unsetTitle: 'Remove your home?',
    unsetMessage: 'You can set it again at any time.',
    unset: 'Remove',
    unsetDone: 'Your home was removed',
  },
};
