import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';
import { useCatalogStatus } from './useCatalog';
import { useIsOnline } from './useIsOnline';

// About 20 MB. Further photos are cached when they are first shown.
const MAX_PREFETCHED_PHOTO_COUNT = 500;

/** Returns the `toneIndex` of the product's category and its `photoSource`, or null for either. */
export function useProductAppearance({ categoryId, photoId }) {
  const api = useApi();
  const toneIndex = useStore(
    useServices().catalog,
    (state) => state.categories.find(({ id }) => id === categoryId)?.toneIndex ?? null,
  );
  const photoSource = useMemo(
    () => (photoId ? api.products.getPhotoSource(photoId) : null),
    [api, photoId],
  );
  return { toneIndex, photoSource };
}

/** Downloads the catalog's photos one at a time, so that they also show offline. */
export function usePhotoPrefetch() {
  const { catalog, photos } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const { isLoaded } = useCatalogStatus();

  useEffect(() => {
    let isActive = isOnline && isLoaded;
    async function prefetchPhotos() {
      const products = catalog.getState().productIndex.products.filter(({ photoId }) => photoId);
      for (const { photoId } of products.slice(0, MAX_PREFETCHED_PHOTO_COUNT)) {
        if (!isActive) return;
        await photos.prefetchPhoto(api.products.getPhotoSource(photoId));
      }
    }
    prefetchPhotos();
    return () => {
      isActive = false;
    };
  }, [api, catalog, isLoaded, isOnline, photos]);
}
