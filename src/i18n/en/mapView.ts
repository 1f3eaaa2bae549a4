export const mapView = {
  attribution: {
    streets: '© OpenStreetMap contributors',
    boundary: 'Schematic district map',
  },
};
