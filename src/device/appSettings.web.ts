export const openAppSettings: (() => Promise<void>) | null = null;
