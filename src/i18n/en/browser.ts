export const browser = {
  openExternally: 'Open in browser',
  openFailed: 'Could not open the browser',
  downloading: 'Saving the document to Downloads',
  downloadFailed: 'Open this page in the browser to download the document',
  loadFailed: 'Could not open the page',
  loadFailedHint: 'Its address has changed, or the site is not responding.',
  offlineHint: 'Reading a source needs a connection.',
  insecure: {
    title: 'This page cannot open in the app',
    description: 'Its address does not use a secure connection (https), so it needs your browser.',
  },
  document: {
    title: 'This is a document file',
    description: 'The app cannot display PDF, HWP or similar files. Download it in your browser.',
  },
  blocked: {
    title: 'This address cannot be opened',
    description: 'It is not a web address (http or https).',
  },
};
