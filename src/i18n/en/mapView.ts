export const mapView = {
  attribution: {
    streets: '© OpenMapTiles © OpenStreetMap',
    boundary: 'Schematic district map',
  },
};
