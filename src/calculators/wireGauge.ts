import awgRows from '../assets/data/awg.json';

/** Annealed copper at 20 °C, in Ω·mm²/m. */
const COPPER_RESISTIVITY = 1 / 58;
const MILLIMETERS_PER_INCH = 25.4;

export interface AwgRow {
  /** Text, because 0, 00, 000 and 0000 are different gauges. */
  awg: string;
  diameterMm: number;
  diameterIn: number;
  areaMm2: number;
  chassisAmps: number;
  transmissionAmps: number;
}

const AWG_ROWS: AwgRow[] = awgRows;

export function getGauge(awg: string): AwgRow {
  const gauge = AWG_ROWS.find(row => row.awg === awg);
  if (!gauge) {
    throw new RangeError(
      `awg must be a gauge from 0000 to 40, received ${awg}`,
    );
  }
  return gauge;
}

/** Returns the other spelling of the thickest gauges: 4/0 for 0000. */
export function getSlashName(awg: string): string | null {
  return /^0+$/.test(awg) ? `${awg.length}/0` : null;
}

/** Returns the gauges that begin with `filter`, an exact match first. */
export function filterGauges(filter: string): AwgRow[] {
  const text = filter.toLowerCase().replace(/awg|[#\s]/g, '');
  const listNames = ({awg}: AwgRow) => [awg, getSlashName(awg) ?? awg];
  const matches = AWG_ROWS.filter(row =>
    listNames(row).some(name => name.startsWith(text)),
  );
  const exactMatches = matches.filter(row => listNames(row).includes(text));
  return [
    ...exactMatches,
    ...matches.filter(row => !exactMatches.includes(row)),
  ];
}

/** Uses the defining formula, because the table's columns are rounded. */
export function calculateOhmsPerMeter(awg: string): number {
  const gaugeNumber = getSlashName(awg) ? 1 - awg.length : Number(awg);
  const diameterMm =
    0.005 * 92 ** ((36 - gaugeNumber) / 39) * MILLIMETERS_PER_INCH;
  return COPPER_RESISTIVITY / ((Math.PI * diameterMm ** 2) / 4);
}

/** For a DC run out and back; `lengthMeters` is measured one way. */
export function calculateVoltageDrop(
  awg: string,
  lengthMeters: number,
  current: number,
): number {
  return 2 * lengthMeters * calculateOhmsPerMeter(awg) * current;
}
