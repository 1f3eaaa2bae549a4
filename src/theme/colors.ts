export const lightColors = {
  foreground: '#172036',
  secondary: '#5F6675',
  primary: '#172036',
  'on-primary': '#FFFFFF',
  surface: '#FFFFFF',
  /** Sheets and controls that float above the map. */
  raised: '#FFFFFF',
  muted: '#F4F5F7',
  /** Secondary buttons, table cells and the pressed state of a muted surface. */
  fill: '#EDEFF4',
  border: '#E6E8EC',
  /** Outlines of future steps and inactive controls. */
  outline: '#CDD1D9',
  /** The matched part of a search result. */
  highlight: '#1A64DE',
  /** The home card, which is dark in both themes. */
  card: '#172036',
  'card-fill': '#2E364A',
  'on-card': '#FFFFFF',
  'on-card-secondary': '#B9BFCC',
  danger: '#D22B3A',
  'danger-tint': '#FEF3F4',
  transport: '#1A64DE',
  'transport-tint': '#E9F1FE',
  jobs: '#AD5500',
  'jobs-tint': '#FDF1E2',
  infra: '#087A53',
  'infra-tint': '#E4F5EE',
  housing: '#A63BB8',
  'housing-tint': '#F7EBFA',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  foreground: '#F1F3F8',
  secondary: '#A6AEBF',
  primary: '#F1F3F8',
  'on-primary': '#11151F',
  surface: '#11151F',
  raised: '#191F2C',
  muted: '#212838',
  fill: '#2A3245',
  border: '#2B3345',
  outline: '#4A546B',
  highlight: '#74AAFF',
  card: '#232C42',
  'card-fill': '#353F58',
  'on-card': '#F1F3F8',
  'on-card-secondary': '#B9BFCC',
  danger: '#FF7F88',
  'danger-tint': '#3A1C22',
  transport: '#74AAFF',
  'transport-tint': '#172A4A',
  jobs: '#F2A654',
  'jobs-tint': '#382715',
  infra: '#4FD0A0',
  'infra-tint': '#12332A',
  housing: '#DD92EC',
  'housing-tint': '#35203D',
};
