// Reads and writes the inputs of a [data-point] or [data-route] group. A position is [lng, lat].
import {fetchWidget} from './fetchWidget.js';

const MAX_EXACT_TOLERANCE_M = 50;

function findPrecisionInput(group) {
  return group.querySelector('[data-precision], [name="precision"]:checked');
}

function setInputValue(input, value) {
  input.value = value;
  input.dispatchEvent(new Event('input', {bubbles: true}));
}

/** Returns null for a point whose location is unknown or not yet typed. */
export function readPoint(group) {
  const position = ['lng', 'lat'].map(name =>
    parseFloat(group.querySelector(`[data-${name}]`).value),
  );
  const precision = findPrecisionInput(group)?.value ?? 'exact';
  if (precision === 'unknown' || position.some(Number.isNaN)) {
    return null;
  }
  const radiusText = group.querySelector('[data-radius]')?.value.replaceAll(',', '');
  return {
    position,
    precision,
    radiusM: precision === 'approximate' ? parseFloat(radiusText) || 0 : 0,
    name: group.querySelector('[data-name]')?.value ?? '',
  };
}

/** Gives an unknown location the precision of a position that is within `toleranceM` of it. */
function replaceUnknownPrecision(group, toleranceM) {
  const precisionInput = findPrecisionInput(group);
  if (precisionInput?.value !== 'unknown') {
    return;
  }
  const isExact = toleranceM <= MAX_EXACT_TOLERANCE_M;
  const choice = group.querySelector(`[value="${isExact ? 'exact' : 'approximate'}"]`);
  choice[precisionInput.type === 'radio' ? 'checked' : 'selected'] = true;
  const radiusInput = group.querySelector('[data-radius]');
  if (radiusInput && !isExact) {
    radiusInput.value = Math.ceil(toleranceM / 100) * 100;
  }
}

export async function writePoint(group, [lng, lat], toleranceM = 0) {
  replaceUnknownPrecision(group, toleranceM);
  setInputValue(group.querySelector('[data-lat]'), lat);
  setInputValue(group.querySelector('[data-lng]'), lng);

  const regionSelect = group.querySelector('[data-region]');
  if (regionSelect) {
    regionSelect.value = (await fetchWidget('district-code', {lat, lng})) || regionSelect.value;
  }
}

/** Returns no positions for text that is not a GeoJSON line. The server reports why on save. */
export function readRoute(group) {
  try {
    const content = JSON.parse(group.querySelector('textarea').value);
    const feature = content.features?.[0] ?? content;
    const {type, coordinates} = feature.geometry ?? feature;
    const positions = type === 'MultiLineString' ? coordinates[0] : coordinates;
    return positions.every(position => position.every(Number.isFinite)) ? positions : [];
  } catch {
    return [];
  }
}

export function writeRoute(group, coordinates) {
  writeRouteText(group, JSON.stringify({type: 'LineString', coordinates}));
}

export function writeRouteText(group, text) {
  setInputValue(group.querySelector('textarea'), text);
}
