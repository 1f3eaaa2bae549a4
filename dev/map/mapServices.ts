import type {Services} from '@/services/types';

export const mapServices: Pick<Services, 'tileSource' | 'MapView'> = {
  tileSource: {
    loadManifest: async () => (await fetch('/tiles/manifest.json')).json(),
    loadTile: async tileKey => (await fetch(`/tiles/${tileKey}.json`)).json(),
  },
  MapView: () => null,
};
