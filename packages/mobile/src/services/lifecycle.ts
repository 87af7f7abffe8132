import type { Unsubscribe } from '../adapters/Unsubscribe';
import type { Services } from './createServices';

/** Rejects if device storage cannot be read. */
export async function loadServices({ photos, store }: Services): Promise<void> {
  await store.load();
  // This must finish before a scan or a sync can write a new photo.
  await photos.deleteOrphanedPhotos();
}

/** Starts the work that continues while the app runs. Call it after `loadServices`. */
export function startServices(services: Services): Unsubscribe {
  const subscriptions = [
    services.permissions.start(),
    services.alerts.start(),
    services.sync.start(),
    services.addresses.start(),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
