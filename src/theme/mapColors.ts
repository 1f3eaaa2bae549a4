export const lightMapColors = {
  land: '#F4F3EF',
  unmappedLand: '#E6E9EC',
  forest: '#E3EDDA',
  water: '#C2DDF3',
  green: '#DDEBD3',
  building: '#E9E7E1',
  buildingOutline: '#DDDAD2',
  road: '#FFFFFF',
  roadCasing: '#E0DDD5',
  highway: '#FCEFCB',
  highwayCasing: '#EEDDB4',
  railway: '#C9CBD2',
  /** Administrative borders on the street map. */
  streetBorder: '#C5C2CF',
  /** Administrative borders on the boundary map. */
  boundaryBorder: '#FFFFFF',
  district0: '#EFEDE4',
  district1: '#E7EDE2',
  district2: '#E9EBF0',
  district3: '#F1EAE4',
  district4: '#ECEFE6',
  district5: '#EEEAEE',
  /** The outline of labels, markers and lines. */
  halo: '#FFFFFF',
  shadow: '#0A0E19',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#232936',
  unmappedLand: '#1A202B',
  forest: '#212F31',
  water: '#0C1C30',
  green: '#22352F',
  building: '#2E3545',
  buildingOutline: '#363E50',
  road: '#3D4659',
  roadCasing: '#1F2430',
  highway: '#57534C',
  highwayCasing: '#22242B',
  railway: '#474F61',
  streetBorder: '#4C5368',
  boundaryBorder: '#3B4457',
  district0: '#26282E',
  district1: '#1F2A2C',
  district2: '#212736',
  district3: '#29262E',
  district4: '#232A2D',
  district5: '#262534',
  halo: '#11151F',
  shadow: '#000000',
};
