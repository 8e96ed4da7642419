import {screen, within} from '@testing-library/react-native';
import {createItems, createServices} from '../support/factories';
import {failNextStatement} from '../support/faults';
import {
  fill,
  findControl,
  press,
  queryControl,
  renderApp,
  select,
} from '../support/renderApp';

const VOLTAGE = 'Electrical voltage (V)';
const CURRENT = 'Electrical current (A)';
const RESISTANCE = 'Resistance (Ω)';

let services;

async function openTool(name, entries = []) {
  services = await createServices();
  await createItems(services.repository, entries);
  await renderApp(services);
  await press(name);
}

async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts)) {
    await fill(label, text);
  }
}

describe("Ohm's Law", () => {
  test('typing in a result turns the earliest input into a result', async () => {
    await openTool('Ohm');

    await fillFields({[VOLTAGE]: '12', [CURRENT]: '2', [RESISTANCE]: '10'});

    expect(
      within(screen.getByLabelText(`RESULT: ${VOLTAGE}`)).getByDisplayValue(
        '20 V',
      ),
    ).toBeOnTheScreen();
  });

  test('a prefix key applies to the last used block, which shows its reading', async () => {
    await openTool('Ohm');
    await fill(RESISTANCE, '4,7');

    await press('k, kilo');

    expect(screen.getByText('4.7 kΩ')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'Electrical voltage must be greater than zero'],
    ['12abc', 'Electrical voltage must be a number, such as 4.7'],
    ['9999G', /^Electrical voltage must be between/],
  ])(
    '%s gets a message that names the field, and no result',
    async (text, message) => {
      await openTool('Ohm');

      await fillFields({[VOLTAGE]: text, [CURRENT]: '2'});

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.queryByText('RESULT')).toBeNull();
    },
  );

  test('keeps its entries across navigation', async () => {
    await openTool('Ohm');
    await fill(VOLTAGE, '12');

    await press('Back', 'Ohm');

    expect(screen.getByLabelText(VOLTAGE)).toHaveDisplayValue('12');
  });

  test('Clear empties all four blocks', async () => {
    await openTool('Ohm');
    await fillFields({[VOLTAGE]: '12', [CURRENT]: '2'});

    await press('Clear');

    expect(screen.getAllByDisplayValue('')).toHaveLength(4);
  });
});

describe('the in-stock hint', () => {
  const RESISTOR = {
    partCode: 'R-4K7',
    description: '1%',
    storageLocation: 'A4',
    initialQuantity: 96,
  };

  test('says how many are owned and opens the item', async () => {
    await openTool('Ohm', [RESISTOR]);

    await fillFields({[VOLTAGE]: '4.7', [CURRENT]: '1m'});
    expect(screen.getByText('4.7 kΩ: 96 in stock')).toBeOnTheScreen();
    await press('R-4K7, 1%, Parts · A4');

    expect(screen.getByLabelText('In stock: 96')).toBeOnTheScreen();
  });

  test('marks the nearest value when the exact one is not owned', async () => {
    await openTool('Ohm', [RESISTOR]);

    await fill(RESISTANCE, '5k1');

    expect(
      screen.getByText('Nearest value: 4.7 kΩ, 96 in stock'),
    ).toBeOnTheScreen();
  });

  test('leaves the tool working after a failed read', async () => {
    await openTool('Ohm', [RESISTOR]);
    failNextStatement(services, /componentValue/);

    await fillFields({[VOLTAGE]: '12', [CURRENT]: '2'});

    expect(screen.getByDisplayValue('6 Ω')).toBeOnTheScreen();
    expect(screen.queryByText(/in stock/)).toBeNull();
  });
});

describe('divider sizing', () => {
  test('10 V to 4.9 V with R1 of 10 kΩ suggests 10 kΩ at +2.04%', async () => {
    await openTool('Voltage divider');

    await select('Size resistors');
    await fillFields({
      'Input voltage (V)': '10',
      'Output voltage (V)': '4.9',
      'R1 (Ω)': '10k',
    });

    expect(
      await findControl('10 kΩ · 10 kΩ, Nearest E24', 'radio'),
    ).toHaveTextContent(/\+2\.04%/);
  });

  test('selects the best pair in stock and shows its items', async () => {
    await openTool('Voltage divider', ['R-6K8', 'R-2K7', 'R-1M']);

    await select('Size resistors');
    await select('Total is known');
    await fillFields({
      'Input voltage (V)': '12',
      'Output voltage (V)': '3.3',
      'Total resistance (Ω)': '10k',
    });

    expect(
      await findControl('6.8 kΩ · 2.7 kΩ, From your stock', 'radio'),
    ).toBeChecked();
    expect(await findControl('R-2K7')).toBeOnTheScreen();
  });
});

describe('the color code decoder', () => {
  test('does not offer gold or black as the first digit', async () => {
    await openTool('Color code');

    await press('1st digit');

    expect([
      queryControl('Gold', 'radio'),
      queryControl('Black', 'radio'),
    ]).toEqual([null, null]);
  });

  test('keeps the resistance when the band count changes', async () => {
    await openTool('Color code');

    await select('6 bands');

    expect(screen.getByText('1 kΩ ±5%')).toBeOnTheScreen();
    expect(screen.getByText('950 Ω to 1.05 kΩ · 100 ppm/K')).toBeOnTheScreen();
  });

  test('shows a message for a value that needs more bands, until they are chosen', async () => {
    await openTool('Color code');

    await fill('Value to encode (Ω)', '4k99');
    expect(
      screen.getByText('4 bands cannot express this value'),
    ).toBeOnTheScreen();
    await select('5 bands');

    expect(
      screen.getByRole('img', {
        name: 'Resistor, Yellow, White, White, Brown, Gold',
      }),
    ).toBeOnTheScreen();
  });

  test('keeps an inductance in microhenries', async () => {
    await openTool('Color code');

    await select('Inductor');
    await fill('Value to encode (µH)', '22m');

    expect(screen.getByText('22000 µH ±10%')).toBeOnTheScreen();
  });

  test('shows both readings of an ambiguous marking', async () => {
    await openTool('Color code');

    await select('Printed code');
    await fill('Marking', '10R');

    expect(screen.getAllByText(/^(10|1\.24) Ω$/)).toHaveLength(2);
  });

  test('a part added from the decoder is then found in stock', async () => {
    await openTool('Color code', ['OTHER']);

    await press('Add to inventory');
    await fill('Initial quantity', '5');
    await press('Save');

    expect(await screen.findByText('1 kΩ: 5 in stock')).toBeOnTheScreen();
  });
});

describe('combinations', () => {
  async function enterThreeRows(secondText) {
    await openTool('Combinations');
    await press('Add value');
    await fillFields({'R1 (Ω)': '100', 'R2 (Ω)': secondText, 'R3 (Ω)': '220'});
  }

  test('ignores an empty row', async () => {
    await enterThreeRows('');

    expect(screen.getByText('320 Ω')).toBeOnTheScreen();
  });

  test('withholds the result until an invalid row is removed', async () => {
    await enterThreeRows('x');
    expect(screen.queryByText('320 Ω')).toBeNull();

    await press('Remove R2');

    expect(screen.getByText('320 Ω')).toBeOnTheScreen();
  });

  test('stops at 20 rows', async () => {
    await openTool('Combinations');

    await press(...new Array(18).fill('Add value'));

    expect(await findControl('Add value')).toBeDisabled();
  });
});

describe('the AWG table', () => {
  test('the filter 4/0 finds gauge 0000', async () => {
    await openTool('AWG table');

    await fill('Find a gauge', '4/0');

    expect(screen.getByRole('button', {name: /^\d+ AWG/})).toHaveTextContent(
      /^0000/,
    );
  });

  test('the detail computes the voltage drop', async () => {
    await openTool('AWG table');

    await press('12 AWG');
    await fillFields({'One-way length (m)': '5', [CURRENT]: '10'});

    expect(screen.getByText('521.1 mV')).toBeOnTheScreen();
  });
});
