// Draws the page's points and routes on its map, and edits the [data-editing] one on a press.
import {fetchWidget} from './fetchWidget.js';
import {readPoint, readRoute, writePoint, writeRoute, writeRouteText} from './locationFields.js';
import {MapView, METERS_PER_DEGREE, roundPosition} from './mapView.js';

// Map services copy a point as "latitude, longitude".
const COORDINATES_PATTERN = /^\s*(?<lat>\d{2}\.\d+)[,\s]+(?<lng>\d{3}\.\d+)\s*$/;
const PRESS_TOLERANCE_PX = 10;
const MAX_PRESS_TOLERANCE_M = 1000;
// In degrees of latitude per pixel.
const DISTRICT_SCALE = 0.0003;
const NEIGHBORHOOD_SCALE = 0.00005;

function listPoints() {
  return [...document.querySelectorAll('[data-point]')].map(readPoint).filter(Boolean);
}

function listRoutes() {
  return [...document.querySelectorAll('[data-route]')].map(readRoute);
}

function createShape(tag, attributes, text = '') {
  const shape = document.createElementNS('http://www.w3.org/2000/svg', tag);
  for (const [name, value] of Object.entries(attributes)) {
    shape.setAttribute(name, value);
  }
  shape.textContent = text;
  return shape;
}

function createRouteShape(map, positions) {
  // Repeating the first position makes a route of one position visible as a dot.
  const points = [...positions.slice(0, 1), ...positions].map(position =>
    map.projectPosition(position),
  );
  return createShape('polyline', {class: 'route', points: points.join(' ')});
}

function createPointShapes(map, {position, precision, radiusM, name}) {
  const [x, y] = map.projectPosition(position);
  const radiusPx = radiusM / METERS_PER_DEGREE / map.view.scale;
  return [
    createShape('circle', {class: 'radius', cx: x, cy: y, r: radiusPx}),
    createShape('circle', {class: `point ${precision}`, cx: x, cy: y, r: name ? 6 : 9}),
    createShape('text', {class: 'point-label', x, y}, name),
  ];
}

/** A site's marker and the labels of points take priority over the labels of the base layer. */
function hideOverlappingLabels(element) {
  const labels = [
    ...element.querySelectorAll('.point-label'),
    ...element.querySelectorAll('[data-base-layer] text'),
  ];
  const keptBoxes = [...element.querySelectorAll('.point:has(+ :empty)')].map(marker =>
    marker.getBoundingClientRect(),
  );
  for (const label of labels) {
    const box = label.getBoundingClientRect();
    const isOverlapping = keptBoxes.some(
      kept =>
        box.left < kept.right &&
        kept.left < box.right &&
        box.top < kept.bottom &&
        kept.top < box.bottom,
    );
    label.setAttribute('visibility', isOverlapping ? 'hidden' : 'visible');
    if (!isOverlapping) {
      keptBoxes.push(box);
    }
  }
}

function drawOverlay(map) {
  if (!map.view) {
    return;
  }
  const layer = map.element.querySelector('[data-overlay-layer]');
  layer.replaceChildren(
    ...listRoutes().map(positions => createRouteShape(map, positions)),
    ...listPoints().flatMap(point => createPointShapes(map, point)),
  );
  hideOverlappingLabels(map.element);
}

function fitContent(map) {
  const pointExtents = listPoints().flatMap(({position: [lng, lat], radiusM}) => [
    [lng, lat - radiusM / METERS_PER_DEGREE],
    [lng, lat + radiusM / METERS_PER_DEGREE],
  ]);
  const positions = [...pointExtents, ...listRoutes().flat()];
  map.fitPositions(positions.length > 0 ? positions : JSON.parse(map.element.dataset.bounds));
}

/** A press that is too imprecise to locate anything zooms in instead. */
async function placePoint(map, group, position) {
  const toleranceM = PRESS_TOLERANCE_PX * map.view.scale * METERS_PER_DEGREE;
  if (toleranceM > MAX_PRESS_TOLERANCE_M) {
    map.moveTo(position, DISTRICT_SCALE);
    return;
  }
  const isFirstPoint = listPoints().length === 0 && listRoutes().length === 0;
  await writePoint(group, position, toleranceM);
  if (isFirstPoint) {
    map.moveTo(position, Math.min(map.view.scale, NEIGHBORHOOD_SCALE));
  }
}

function editAtPosition(map, position) {
  const group = document.querySelector('[data-editing]');
  if (group?.matches('[data-route]')) {
    writeRoute(group, [...readRoute(group), position]);
  } else if (group) {
    placePoint(map, group, position);
  }
}

function acceptPastedCoordinates(map, group) {
  group.addEventListener('paste', async event => {
    const match = event.clipboardData.getData('text').match(COORDINATES_PATTERN);
    if (match) {
      event.preventDefault();
      await writePoint(group, roundPosition([Number(match.groups.lng), Number(match.groups.lat)]));
      fitContent(map);
    }
  });
}

function showSelectedRegion(map, select) {
  select.addEventListener('change', async () => {
    const bounds = await fetchWidget('map-bounds', {region_code: select.value});
    if (bounds) {
      map.fitPositions(JSON.parse(bounds));
    }
  });
}

function connectLineControls(map) {
  const removeButton = document.querySelector('[data-remove-position]');
  removeButton?.addEventListener('click', () => {
    const group = document.querySelector('[data-editing]');
    writeRoute(group, readRoute(group).slice(0, -1));
  });

  for (const button of document.querySelectorAll('[data-edit-on-map]')) {
    button.addEventListener('click', () => {
      const group = button.closest('[data-point], [data-route]');
      document.querySelector('[data-editing]')?.removeAttribute('data-editing');
      group.setAttribute('data-editing', '');
      const name = group.querySelector('[data-name]').value || group.ariaLabel;
      document.querySelector('[data-map-hint]').value = `${name}: ${button.dataset.editOnMap}`;
      removeButton.hidden = !group.matches('[data-route]');
      map.element.scrollIntoView({block: 'center'});
    });
  }

  for (const input of document.querySelectorAll('[data-route] [type="file"]')) {
    input.addEventListener('change', async () => {
      if (input.files.length > 0) {
        writeRouteText(input.closest('[data-route]'), await input.files[0].text());
        fitContent(map);
      }
    });
  }
}

function createLocationMap(element) {
  const map = new MapView(element, {
    onPress: position => editAtPosition(map, position),
    onViewChange: () => drawOverlay(map),
  });
  document.addEventListener('input', () => drawOverlay(map));
  document.querySelectorAll('[data-point]').forEach(group => acceptPastedCoordinates(map, group));
  document.querySelectorAll('[data-region]').forEach(select => showSelectedRegion(map, select));
  connectLineControls(map);
  new ResizeObserver(() => {
    if (element.clientWidth > 0) {
      fitContent(map);
    }
  }).observe(element);
}

document.querySelectorAll('[data-map]').forEach(createLocationMap);
