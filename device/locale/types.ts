import type { MoneyFormat } from '@/rules/money/currency';

/** The device's number conventions. Its `currency` is only the default for a new installation. */
export type DeviceLocale = MoneyFormat;
