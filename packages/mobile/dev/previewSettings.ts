import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PermissionStatus } from '../src/adapters/PermissionProvider';
import { SAMPLE_SIGNS } from './sampleSigns';

export const FAULT_LABELS = {
  none: 'None',
  noCamera: 'No camera',
  captureHangs: 'Capture hangs',
  captureFails: 'Capture fails',
  recognitionHangs: 'Recognition hangs',
  noPosition: 'Position times out',
  schedulingFails: 'Scheduling fails',
  requestsHang: 'Server requests hang',
  writesFail: 'Storage writes fail',
  readsFail: 'Storage reads fail (reload)',
  readsHang: 'Storage reads hang (reload)',
  noMapKey: 'No map key (reload)',
  mapCrashes: 'The map crashes',
  noPasskeys: 'No passkey support (reload)',
};

export type Fault = keyof typeof FAULT_LABELS;

export interface PreviewSettings {
  signText: string;
  hasGalleryGps: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  /** Replaces the running clock while it is paused. */
  pausedTimeMs: number | null;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  canUseExactAlarms: boolean;
  isOffline: boolean;
  fault: Fault;
  passkeyName: string;
  serverUrl: string;
  /** The server knows no streets until they are imported, so the default is a fixed address. */
  usesServerGeocoder: boolean;
}

export const usePreviewSettings = create<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      signText: SAMPLE_SIGNS['2nd and 4th Thursday'],
      hasGalleryGps: true,
      clockOffsetMs: 0,
      pausedTimeMs: null,
      cameraPermission: 'undetermined',
      locationPermission: 'undetermined',
      notificationPermission: 'undetermined',
      canUseExactAlarms: true,
      isOffline: false,
      fault: 'none',
      passkeyName: 'test-passkey',
      serverUrl: 'http://localhost:3000',
      usesServerGeocoder: false,
    }),
    { name: 'previewSettings' }
  )
);

export function getPreviewTime(): Date {
  const { clockOffsetMs, pausedTimeMs } = usePreviewSettings.getState();
  return new Date(pausedTimeMs ?? Date.now() + clockOffsetMs);
}

export function hasFault(fault: Fault): boolean {
  return usePreviewSettings.getState().fault === fault;
}
