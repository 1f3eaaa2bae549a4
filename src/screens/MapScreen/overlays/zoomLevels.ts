/** From this zoom the map loads the projects of its cells. Below it, it shows only their counts. */
export const MIN_PROJECT_ZOOM = 12;
export const MIN_COMPLEX_ZOOM = 14;
export const MIN_LINE_LABEL_ZOOM = 9;
/** The zoom at which the map shows one site: a project, an address or the home. */
export const SITE_ZOOM = 15;
/** At this zoom a complex's label moves aside for a pin instead of being omitted. */
export const COMPLEX_FOCUS_ZOOM = 16;
