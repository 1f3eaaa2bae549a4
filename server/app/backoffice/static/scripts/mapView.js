// A map that pans and zooms. The server renders its base layer for each view.
import {fetchWidget} from './fetchWidget.js';

export const METERS_PER_DEGREE = 111_195;

// Scales are in degrees of latitude per pixel.
const MIN_SCALE = 0.000004;
const MIN_FITTED_SCALE = 0.00004;
const MAX_SCALE = 0.015;
const FIT_MARGIN_FACTOR = 1.3;
const DRAG_THRESHOLD_PX = 4;

function clampNumber(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Six decimal places resolve about 10 cm. */
export function roundPosition(position) {
  return position.map(degrees => Number(degrees.toFixed(6)));
}

export class MapView {
  /** `onPress` receives a [lng, lat] position. `onViewChange` must redraw the overlay. */
  constructor(element, {onPress, onViewChange}) {
    this.element = element;
    this.svg = element.querySelector('svg');
    this.layers = element.querySelector('[data-layers]');
    this.onPress = onPress;
    this.onViewChange = onViewChange;
    this.svg.addEventListener('pointerdown', event => this.trackPointer(event));
    for (const button of element.querySelectorAll('[data-zoom]')) {
      button.addEventListener('click', () => {
        const {lng, lat, scale} = this.requestedView;
        this.moveTo([lng, lat], scale * Number(button.dataset.zoom));
      });
    }
  }

  get lngScale() {
    return this.view.scale / Math.cos((this.view.lat * Math.PI) / 180);
  }

  projectPosition([lng, lat]) {
    return [
      this.view.width / 2 + (lng - this.view.lng) / this.lngScale,
      this.view.height / 2 - (lat - this.view.lat) / this.view.scale,
    ];
  }

  unprojectPoint(x, y) {
    return roundPosition([
      this.view.lng + (x - this.view.width / 2) * this.lngScale,
      this.view.lat - (y - this.view.height / 2) * this.view.scale,
    ]);
  }

  fitPositions(positions) {
    const lngs = positions.map(([lng]) => lng);
    const lats = positions.map(([, lat]) => lat);
    const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
    const [south, north] = [Math.min(...lats), Math.max(...lats)];
    const {clientWidth, clientHeight} = this.element;
    const scale = Math.max((east - west) / clientWidth, (north - south) / clientHeight);
    const center = [(west + east) / 2, (south + north) / 2];
    this.moveTo(center, Math.max(scale * FIT_MARGIN_FACTOR, MIN_FITTED_SCALE));
  }

  /** The previous view stays on screen until the base layer of the new one has arrived. */
  async moveTo([lng, lat], scale) {
    const view = {
      lng: clampNumber(lng, 124.5, 132),
      lat: clampNumber(lat, 33, 38.7),
      scale: clampNumber(scale, MIN_SCALE, MAX_SCALE),
      width: this.element.clientWidth,
      height: this.element.clientHeight,
    };
    this.requestedView = view;
    const regionCode = document.querySelector('[data-region]')?.value ?? '';
    const markup = await fetchWidget('base-map', {...view, region_code: regionCode});
    if (view !== this.requestedView) {
      return;
    }
    this.view = view;
    this.element.querySelector('.map-error').hidden = markup !== null;
    this.element.querySelector('[data-base-layer]').innerHTML = markup ?? '';
    this.layers.removeAttribute('transform');
    this.onViewChange();
  }

  trackPointer(start) {
    if (start.button !== 0 || this.view !== this.requestedView) {
      return;
    }
    const getOffset = event => [event.clientX - start.clientX, event.clientY - start.clientY];
    const gesture = new AbortController();
    const options = {signal: gesture.signal};
    this.svg.setPointerCapture(start.pointerId);
    this.svg.addEventListener(
      'pointermove',
      event => this.layers.setAttribute('transform', `translate(${getOffset(event)})`),
      options,
    );
    this.svg.addEventListener(
      'pointerup',
      event => this.finishGesture(event, getOffset(event)),
      options,
    );
    this.svg.addEventListener('lostpointercapture', () => gesture.abort(), options);
  }

  finishGesture(event, [offsetX, offsetY]) {
    const {width, height, scale} = this.view;
    if (Math.hypot(offsetX, offsetY) > DRAG_THRESHOLD_PX) {
      this.moveTo(this.unprojectPoint(width / 2 - offsetX, height / 2 - offsetY), scale);
    } else {
      const {left, top} = this.element.getBoundingClientRect();
      this.layers.removeAttribute('transform');
      this.onPress(this.unprojectPoint(event.clientX - left, event.clientY - top));
    }
  }
}
