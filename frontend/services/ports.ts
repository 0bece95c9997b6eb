import type { RingPushData } from '@dingdot/contract/push';
import type { Reply } from '@dingdot/contract/replies';
import type { DeviceRegistration } from '@dingdot/contract/schemas/owners';
import type { SignedPurchase } from '@dingdot/contract/schemas/subscription';
import type { BillingPeriod, Tier } from '@dingdot/contract/tiers';
import type { Clock } from '@dingdot/contract/time';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type CloudAccountStatus =
  'available' | 'noAccount' | 'restricted' | 'couldNotDetermine' | 'temporarilyUnavailable';

export interface CloudRecord {
  /** ASCII, at most 255 characters, and not starting with an underscore. */
  key: string;
  value: string;
}

/** The owner's private iCloud storage. Every method rejects with a `CloudStoreError`. */
export interface CloudStore {
  getAccountStatus(): Promise<CloudAccountStatus>;
  getAccountId(): Promise<string>;
  /** Resolves with all records, or with [] for a new or reset account. Never returns a subset. */
  listRecords(): Promise<CloudRecord[]>;
  saveRecord(record: CloudRecord): Promise<void>;
  /** Resolves with the stored record, which is the existing one if `record.key` was taken. */
  createRecordIfAbsent(record: CloudRecord): Promise<CloudRecord>;
  /** Resolves also if no record has `key`. */
  deleteRecord(key: string): Promise<void>;
}

export interface Product {
  id: string;
  period: BillingPeriod;
  price: number;
  /** The price in the store's currency and locale, such as "$1.99". */
  displayPrice: string;
}

export interface Entitlement {
  tier: Tier;
  productId: string | null;
  expiresAt: string | null;
  willRenew: boolean;
  /** The latest transaction, also if it has expired; null if the account never subscribed. */
  latestPurchase: SignedPurchase | null;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The App Store. A refusal or failure rejects. */
export interface Billing {
  products(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Asks the user to sign in to the store. Read `entitlement()` afterwards. */
  restore(): Promise<'completed' | 'cancelled'>;
  entitlement(): Promise<Entitlement>;
  manageSubscription(): Promise<void>;
  /** Calls `listener` after a renewal, a refund or the approval of a pending purchase. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}

export type TagFailure =
  | 'unsupported'
  /** The tag is read-only, too small or not NDEF-formatted. */
  | 'notWritable'
  | 'connectionLost'
  /** The tag does not read back the expected URL. */
  | 'urlMismatch'
  | 'failed';

/** 'cancelled' covers the user's cancellation and the system's timeout. */
export type TagResult = 'succeeded' | 'cancelled' | TagFailure;

/** Each operation runs one NFC session and never rejects. */
export interface TagWriter {
  isSupported(): Promise<boolean>;
  /** Writes one NDEF URI record, then reads it back. */
  writeUrl(url: string): Promise<TagResult>;
  /** Makes the tag permanently read-only, provided that it holds `expectedUrl`. */
  lockTag(expectedUrl: string): Promise<TagResult>;
  /** Ends the current session, whose operation resolves with 'cancelled'. */
  cancelSession(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationResponse extends RingPushData {
  /** The action button that the owner chose; null for a tap on the notification itself. */
  reply: Reply | null;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Registers with APNs. Calls `listener` with the device token, and again if it changes. */
  subscribeToDeviceToken(listener: (device: DeviceRegistration) => void): Unsubscribe;
  /** Calls `listener` for each push that arrives while the app is in the foreground. */
  subscribeToPushes(listener: () => void): Unsubscribe;
  /** Calls `listener` once per response to a ring, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications from Notification Center. */
  dismissAll(): Promise<void>;
}

/** Tells the backend which devices to alert. The API client implements it. */
export interface PushRegistry {
  register(device: DeviceRegistration): Promise<void>;
  unregister(deviceToken: string): Promise<void>;
}

/** `getItem` resolves with null only for a missing key; a failed read rejects. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ExportFile {
  /** A valid file name, with its extension. */
  name: string;
  mimeType: 'image/png' | 'text/csv';
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Sharing and printing resolve when the system sheet closes, also if the user cancels it. */
export interface ExportService {
  shareFile(file: ExportFile): Promise<void>;
  sharePdf(document: { name: string; html: string }): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Deletes the app's own copies of shared files. */
  deleteExports(): Promise<void>;
}

export interface PickedPhoto {
  uri: string;
  /** The JPEG as `FormData.append` takes it. React Native uploads a file by its descriptor. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Resolves with a JPEG of at most `MAX_PHOTO_EDGE_PX`, or with null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Deletes the app's own copy of the photo that was picked last. */
  deletePhoto(): Promise<void>;
}

export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** A time of day in the form HH:MM. */
  value: string;
  scheme: 'dark' | 'light';
  isDisabled: boolean;
  onValueChange: (value: string) => void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Everything outside the app. An entry point creates it once and passes it to `App`. */
export interface Services {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  /** The device cache. */
  cacheStore: KeyValueStore;
  clock: Clock;
  cloudStore: CloudStore;
  exportService: ExportService;
  networkMonitor: NetworkMonitor;
  notificationService: NotificationService;
  photoPicker: PhotoPicker;
  /** The keychain. Keys contain only letters, digits, ".", "-" and "_". */
  secretStore: KeyValueStore;
  systemSettings: SystemSettings;
  tagWriter: TagWriter;
  /** The system's wheel for a time of day. */
  TimePicker: ComponentType<TimePickerProps>;
}
