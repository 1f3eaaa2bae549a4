export const mapView = {
  attribution: {
    streets: '© OpenMapTiles © OpenStreetMap',
    boundary: '행정구역 개략도',
  },
};
