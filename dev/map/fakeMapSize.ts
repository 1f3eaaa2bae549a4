/** Jest sends no layout events, so there the fake map keeps this size. */
export const FAKE_MAP_SIZE = {width: 390, height: 640};
