.map {
  position: relative;
  height: 440px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--muted);
  user-select: none;
  &:has(.land) {
    background: light-dark(#c2ddf3, #0f2439);
  }
  .flush > & {
    height: 300px;
  }
  > svg {
    width: 100%;
    height: 100%;
    cursor: grab;
    touch-action: none;
  }
  body:has([data-editing]) & > svg {
    cursor: crosshair;
  }
  .land {
    fill: light-dark(#efede4, #26282e);
    fill-rule: evenodd;
  }
  .land.selected {
    fill: light-dark(#dfe5d6, #303a36);
  }
  .dong-border {
    fill: none;
    stroke: light-dark(#ffffff, #3b4457);
    stroke-width: 1.5;
  }
  .district-border {
    fill: none;
    stroke: light-dark(#c5c2cf, #4c5368);
    stroke-width: 1.5;
    stroke-linejoin: round;
  }
  text {
    fill: var(--secondary);
    font-size: 13px;
    font-weight: 600;
    paint-order: stroke;
    stroke: var(--surface);
    stroke-width: 3;
    stroke-linejoin: round;
    text-anchor: middle;
  }
  .complex-label {
    font-size: 11px;
    font-weight: 400;
    translate: 0 21px;
  }
  .complex-dot {
    fill: var(--secondary);
    stroke: var(--surface);
  }
  .route {
    fill: none;
    stroke: var(--accent);
    stroke-width: 4;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .radius {
    fill: var(--accent);
    fill-opacity: 0.12;
    stroke: var(--accent);
    stroke-dasharray: 4 3;
  }
  .point {
    fill: var(--accent);
    stroke: var(--surface);
    stroke-width: 3;
  }
  .point.approximate {
    fill: var(--surface);
    stroke: var(--accent);
  }
  .point-label {
    fill: var(--accent);
    translate: 0 23px;
  }
}
.map-card {
  position: relative;
  > .button {
    position: absolute;
    right: 12px;
    bottom: 12px;
  }
}
.map-buttons {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(10 14 25 / 16%);
}
.map-caption {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--surface);
  font-size: 11px;
}
.map-error {
  position: absolute;
  inset: 12px 68px auto 12px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--surface);
  font-size: 13px;
}
