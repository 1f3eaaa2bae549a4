/* A browser scrolls an `overflow: hidden` view to a focused marker, which would shift the layers. */
div:has(> [data-testid='map-symbols']) {
  overflow: clip;
}
