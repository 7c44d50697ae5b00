export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

export interface DeviceSystem {
  getDeviceName(): string;
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openAppSettings(): Promise<void>;
}
