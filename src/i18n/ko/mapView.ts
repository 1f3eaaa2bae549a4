export const mapView = {
  attribution: {
    streets: '© OpenStreetMap contributors',
    boundary: '행정구역 개략도',
  },
};
