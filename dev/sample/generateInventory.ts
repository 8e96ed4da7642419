import eSeries from '../../src/assets/data/e-series.json';
import {formatValue} from '../../src/calculators/formatValue';
import type {NewItemFields} from '../../src/models/inventory';
import type {Unit} from '../../src/models/units';
import {createCatalog} from '../../src/services/database/catalogQueries';
import type {Database} from '../../src/services/database/Database';
import {createItems} from '../../src/services/database/itemWrites';
import {groupBy, splitIntoChunks} from '../../src/utils/collections';
import {Random} from './Random';

const PACKAGES = ['0402', '0603', '0805', '1206', '2512'];
const IC_PACKAGES = [
  'SOIC-8',
  'DIP-8',
  'TSSOP-14',
  'QFN-32',
  'SOT-23-5',
  'LQFP-48',
];
const VOLTAGES = ['6.3V', '10V', '16V', '25V', '50V', '100V'];
const NOTES = [
  'Salvaged from a monitor power board; test before use.',
  'Second source for the bench supply repair.',
  'Moisture sensitive, keep the bag sealed.',
  'Marking is hard to read, check with the meter.',
];

export interface GeneratedPart extends Omit<NewItemFields, 'catalogId'> {
  catalogName: string;
}

function createValue(
  random: Random,
  series: number[],
  firstExponent: number,
  decadeCount: number,
  unit: Unit,
): string {
  const value =
    random.pickElement(series) *
    10 ** (firstExponent + random.nextInteger(decadeCount));
  return formatValue(value, unit, 'en')
    .replace(' ', random.pickElement(['', ' ']))
    .replace('µ', random.pickElement(['µ', 'u']));
}

type PartFactory = (
  random: Random,
) => [catalogName: string, codePrefix: string, description: string];

const createResistor: PartFactory = random => [
  'Resistors',
  random.pickElement(['RC', 'CRCW', 'ERJ-', 'RMCF']),
  `${createValue(random, random.pickElement([eSeries.E24, eSeries.E96]), 0, 7, 'Ω')} ±${random.pickElement([1, 5])}% ${random.pickElement(['1/4W', '125mW', '1W'])} ${random.pickElement(PACKAGES)} thick film resistor`,
];
const createCapacitor: PartFactory = random => [
  'Capacitors',
  random.pickElement(['GRM', 'CL', 'CC', 'C']),
  `${createValue(random, eSeries.E24, -12, 8, 'F')} ${random.pickElement(VOLTAGES)} ${random.pickElement(['X7R', 'X5R', 'C0G'])} ${random.pickElement(PACKAGES)} ceramic capacitor`,
];
const createInductor: PartFactory = random => [
  'Inductors',
  random.pickElement(['SRN', 'LQH', 'NR']),
  `${createValue(random, eSeries.E24, -7, 4, 'H')} ${1 + random.nextInteger(8)}A shielded power inductor`,
];
const createIntegratedCircuit: PartFactory = random => [
  random.pickElement(['Analog ICs', 'Logic ICs', 'Microcontrollers']),
  random.pickElement(['LM', 'TPS', 'STM32F', 'SN74HC', 'MCP', 'AD']),
  `${random.pickElement(['Operational amplifier', 'Linear regulator', 'Buck converter', 'Shift register', 'Microcontroller'])} ${random.pickElement(['3.3V', '5V', '12V'])} ${random.pickElement(IC_PACKAGES)}`,
];
const createDiscrete: PartFactory = random => [
  random.pickElement(['Diodes', 'Transistors']),
  random.pickElement(['1N', '2N', 'BC', 'IRF', 'BAT']),
  `${random.pickElement(['Schottky diode', 'Zener diode', 'NPN transistor', 'N-channel MOSFET'])} ${random.pickElement(VOLTAGES)} ${random.pickElement(['SOT-23', 'TO-220', 'SOD-123'])}`,
];
const createConnector: PartFactory = random => [
  'Connectors',
  random.pickElement(['JST-', 'XH', 'B']),
  `${random.pickElement(['Pin header', 'Terminal block', 'Socket'])} ${2 + random.nextInteger(38)} positions 2.54mm`,
];

/** Repeats weight the mix towards passives, as on a real bench. */
const PART_FACTORIES = [
  createResistor,
  createResistor,
  createResistor,
  createCapacitor,
  createCapacitor,
  createInductor,
  createIntegratedCircuit,
  createIntegratedCircuit,
  createDiscrete,
  createConnector,
];

export function generateParts(count: number, seed: number): GeneratedPart[] {
  const random = new Random(seed);
  return Array.from({length: count}, () => {
    const [catalogName, codePrefix, description] =
      random.pickElement(PART_FACTORIES)(random);
    return {
      catalogName,
      partCode: `${codePrefix}${100 + random.nextInteger(9900)}${random.createCode(3 + random.nextInteger(6))}`,
      description,
      storageLocation: `${random.pickElement(['Drawer', 'Bin', 'Reel rack', 'Box'])} ${random.pickElement([...'ABCDEFGH'])}${1 + random.nextInteger(60)}`,
      initialQuantity: random.nextInteger(random.pickElement([20, 200, 5000])),
      lowStockThreshold: random.pickElement([null, null, 5, 10]),
      notes: random.nextInteger(5) === 0 ? random.pickElement(NOTES) : '',
    };
  });
}

export function seedGeneratedInventory(
  database: Database,
  itemCount: number,
  seed: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const parts = generateParts(itemCount, seed);
    const catalogIds = new Map<string, string>();
    for (const name of groupBy(parts, part => part.catalogName).keys()) {
      catalogIds.set(
        name,
        (await createCatalog(transaction, {name, locationLabel: null})).id,
      );
    }
    const catalogNames = new Map(
      [...catalogIds].map(([name, id]) => [id, name]),
    );
    for (const batch of splitIntoChunks(parts, 1000)) {
      await createItems(
        transaction,
        batch.map(part => ({
          ...part,
          catalogId: catalogIds.get(part.catalogName) ?? '',
        })),
        catalogNames,
      );
    }
  });
}
