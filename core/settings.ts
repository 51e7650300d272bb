import type { Timestamp } from './model';

export const SCHEMA_VERSION = 1;

export type AdConsent = 'unknown' | 'personalized' | 'generic';
export type TrackingStatus = 'undetermined' | 'granted' | 'denied' | 'restricted';

export type Settings = {
  adIntroSeen: boolean;
  adConsent: AdConsent;
  trackingStatus: TrackingStatus;
  lastSyncAt: Timestamp | null;
  schemaVersion: number;
  /** Continue was pressed, so a restart resumes at the open question. */
  consentStarted?: boolean;
  /** When another device's change last arrived. */
  lastHeardAt?: Timestamp;
  /** The mark that this device left in the cloud account that it may upload to. */
  cloudLink?: string;
  /** Damaged keys that the user has been told about. */
  damageSeen?: string[];
};

export const DEFAULT_SETTINGS: Settings = {
  adIntroSeen: false,
  adConsent: 'unknown',
  trackingStatus: 'undetermined',
  lastSyncAt: null,
  schemaVersion: SCHEMA_VERSION,
};

export function allowsPersonalizedAds(consent: AdConsent, tracking: TrackingStatus): boolean {
  return consent === 'personalized' && tracking === 'granted';
}
