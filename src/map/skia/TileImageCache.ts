import {reportTileError} from '../tiles/reportTileError';
import type {TileAddress} from '../tiles/types';

/** The time after which rasterization yields to the event loop. */
const BATCH_DURATION_MS = 12;

interface DisposableImage {
  dispose(): void;
}

export interface TileImageRequest<Image> {
  /** Identifies the address and the style. */
  key: string;
  address: TileAddress;
  styleKey: string;
  rasterize: () => Promise<Image>;
}

export interface CachedTileImage<Image> {
  address: TileAddress;
  styleKey: string;
  image: Image;
}

interface TileImageSubscription<Image> {
  required: TileImageRequest<Image>[];
  /** Rasterized while the cache has room after the required images of every map. */
  prefetched: TileImageRequest<Image>[];
  /** Called after images were added or disposed. The subscriber must drop the disposed ones. */
  onChange: () => void;
}

/** An LRU cache of tile images for all mounted maps, which it fills a few images at a time. */
export class TileImageCache<Image extends DisposableImage> {
  private readonly capacity: number;
  /** In order of use, oldest first. */
  private readonly entries = new Map<string, CachedTileImage<Image>>();
  private readonly failedKeys = new Set<string>();
  /** Newest first, so the map on top of the navigation stack has priority. */
  private subscriptions: TileImageSubscription<Image>[] = [];
  private isRasterizing = false;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  /** The images are valid only until the caller returns. */
  listImages(styleKey: string): CachedTileImage<Image>[] {
    return [...this.entries.values()].filter(entry => entry.styleKey === styleKey);
  }

  /** Returns the function that unsubscribes. */
  subscribe(subscription: TileImageSubscription<Image>): () => void {
    this.subscriptions.unshift(subscription);
    this.failedKeys.clear();
    subscription.required.forEach(({key}) => this.markAsUsed(key));
    void this.rasterizeMissingImages();
    return () => {
      this.subscriptions = this.subscriptions.filter(other => other !== subscription);
      void this.rasterizeMissingImages();
    };
  }

  private markAsUsed(key: string): void {
    const entry = this.entries.get(key);
    if (entry) {
      this.entries.delete(key);
      this.entries.set(key, entry);
    }
  }

  /** Returns the requests that fit the capacity, in priority order. */
  private listAdmittedRequests(): TileImageRequest<Image>[] {
    const requests = [
      ...this.subscriptions.flatMap(({required}) => required),
      ...this.subscriptions.flatMap(({prefetched}) => prefetched),
    ];
    const uniqueRequests = new Map(requests.map(request => [request.key, request])).values();
    return [...uniqueRequests].slice(0, this.capacity);
  }

  private findMissingRequest(): TileImageRequest<Image> | undefined {
    return this.listAdmittedRequests().find(
      ({key}) => !this.entries.has(key) && !this.failedKeys.has(key),
    );
  }

  private async rasterizeMissingImages(): Promise<void> {
    if (this.isRasterizing) {
      return;
    }
    this.isRasterizing = true;
    try {
      while (this.findMissingRequest()) {
        await new Promise(resolve => setTimeout(resolve, 0));
        await this.rasterizeBatch();
        this.subscriptions.forEach(({onChange}) => onChange());
      }
    } finally {
      this.isRasterizing = false;
    }
  }

  private async rasterizeBatch(): Promise<void> {
    const deadline = performance.now() + BATCH_DURATION_MS;
    do {
      const request = this.findMissingRequest();
      if (!request) {
        return;
      }
      await this.addImage(request);
    } while (performance.now() < deadline);
  }

  private async addImage({
    key,
    address,
    styleKey,
    rasterize,
  }: TileImageRequest<Image>): Promise<void> {
    if (this.entries.size >= this.capacity) {
      this.evictImage();
    }
    try {
      this.entries.set(key, {address, styleKey, image: await rasterize()});
    } catch (error) {
      this.failedKeys.add(key);
      reportTileError(error);
    }
  }

  private evictImage(): void {
    const admittedKeys = new Set(this.listAdmittedRequests().map(({key}) => key));
    for (const [key, {image}] of this.entries) {
      if (!admittedKeys.has(key)) {
        this.entries.delete(key);
        image.dispose();
        return;
      }
    }
  }
}
