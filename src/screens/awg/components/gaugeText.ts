import {localizeDecimal} from '../../../calculators/formatValue';
import type {AwgRow} from '../../../calculators/wireGauge';
import type {Language} from '../../../models/settings';

/** One conductor, and several in a sheath. */
export const CURRENT_ICONS = {
  chassis: 'record-circle-outline',
  transmission: 'google-circles-communities',
} as const;

/** Restores the trailing zeros that JSON drops: 10.4 stands for 10.40. */
export function formatGauge(
  row: AwgRow,
  language: Language,
): Record<keyof AwgRow, string> {
  return {
    awg: row.awg,
    diameterMm: localizeDecimal(row.diameterMm.toPrecision(4), language),
    diameterIn: localizeDecimal(row.diameterIn.toFixed(4), language),
    areaMm2: localizeDecimal(row.areaMm2.toPrecision(3), language),
    chassisAmps: localizeDecimal(row.chassisAmps, language),
    transmissionAmps: localizeDecimal(row.transmissionAmps, language),
  };
}
