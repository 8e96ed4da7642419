/** Part code, description, location, quantity, threshold and notes. */
export type SamplePart = [
  string,
  string,
  string | null,
  number,
  (number | null)?,
  string?,
];

export interface SampleCatalog {
  name: string;
  locationLabel: string | null;
  parts: SamplePart[];
}

export const BENCH_CATALOGS: SampleCatalog[] = [
  {
    name: 'Resistors',
    locationLabel: 'Blue cabinet, left',
    parts: [
      ['R-0R', '0 Ω jumper 0805', 'Book 1, p. 1', 140, 20],
      ['R-220R', '220 Ω 5% 1/4 W', 'A1', 180, 20],
      ['R-470R', '470 Ω 5% 1/4 W', 'A2', 3, 20],
      ['R-1K', '1 kΩ 5% 1/4 W', 'A3', 412, 20],
      ['R-2K2', '2.2 kΩ 5% 1/4 W', 'A3', 75, 20],
      ['R-3K9', '3.9 kΩ 1% 0805', 'Book 1, p. 4', 48, 10],
      ['R-4K7', '4.7 kΩ 1% 0805', 'Book 1, p. 4', 96, 20],
      ['MFR-25FBF52-4K7', '4700 Ω metal film', 'A4', 2, 10],
      ['R-10K', '10 kΩ 5% 1/4 W', 'A5', 50, 20],
      ['R-12K', '12 kΩ 1% 0805', 'Book 1, p. 5', 88, 20],
      ['R-47K', '47 kΩ 5% 1/4 W', 'A6', 120, 20],
      ['R-100K', '100 kΩ 5% 1/4 W', 'A6', 1250, 20],
      ['R-1M', '1 MΩ 5% 1/4 W', 'A7', 64, 10],
      ['WSL2512R0500', '50 mΩ 1 W current sense', 'A8', 12, 4],
    ],
  },
  {
    name: 'Capacitors',
    locationLabel: 'Blue cabinet, right',
    parts: [
      ['C-22P', '22 pF 50 V C0G 0603', 'B1', 90, 20],
      ['CC0603KRX7R9BB104', '100nF 50V X7R 0603', 'B2', 300, 50],
      ['K104K15X7RF5TL2', '0.1uF 50V ceramic disc', 'B2', 42, 10],
      ['CL10A105KB8NNNC', '1 µF 50 V X5R 0603', 'B3', 100, 20],
      ['ECA-1HM100', '10 µF 50 V electrolytic', 'B5', 25, 10],
      [
        'EEU-FR1E471',
        '470 µF 25 V low ESR',
        'B6',
        0,
        4,
        'The usual fix for monitor power boards that click and restart.',
      ],
    ],
  },
  {
    name: 'Analog ICs',
    locationLabel: 'Antistatic box',
    parts: [
      [
        'LM358N',
        'Dual operational amplifier, DIP-8',
        'Drawer C2',
        20,
        5,
        'Output does not reach the positive rail.',
      ],
      ['NE555P', 'Timer, DIP-8', 'Drawer C1', 18, 5],
      ['TL072CP', 'Dual JFET operational amplifier', 'Drawer C2', 9, 4],
      [
        'LM317T/NOPB',
        'Adjustable regulator 1.5 A, TO-220',
        'Drawer C4',
        7,
        3,
        'The tab is connected to the output, so it needs an insulator.',
      ],
      ['AMS1117-3.3', '3.3 V 1 A regulator, SOT-223', 'Drawer C4', 34, 10],
    ],
  },
  {
    name: 'Diodes and transistors',
    locationLabel: 'Grey organizer',
    parts: [
      ['1N4148', 'Switching diode 100 V', 'D1', 210, 25],
      ['1N4007', 'Rectifier 1000 V 1 A', 'D2', 85, 25],
      ['BAT54S,215', 'Dual Schottky diode, SOT-23', 'D3', 40, 10],
      ['2N3904', 'NPN 40 V 200 mA, TO-92', 'D5', 56, 10],
      ['IRLZ44N', 'Logic-level MOSFET 55 V 22 mΩ', 'D7', 1, 3],
    ],
  },
  {
    name: 'Inductors',
    locationLabel: 'Grey organizer',
    parts: [
      ['L-10U', '10 µH 3 A shielded', 'E1', 14, 4],
      ['L-100U', '100 µH axial', 'E2', 22, 4],
      ['BLM18AG601SN1D', 'Ferrite bead 600Ω@100MHz', 'E3', 60, 10],
    ],
  },
  {
    name: 'Trimmers',
    locationLabel: 'Grey organizer',
    parts: [['3296W-472', '4,7 kΩ multiturn', 'Drawer F1', 11, 3]],
  },
  {name: 'Connectors', locationLabel: null, parts: []},
];

function fillText(text: string, length: number): string {
  return text
    .repeat(Math.ceil(length / text.length))
    .slice(0, length)
    .trimEnd();
}

/** The longest values that the forms accept, for checking layouts. */
export const LONGEST_CATALOGS: SampleCatalog[] = [
  {
    name: fillText(
      'Resistors, wirewound, aluminium housed, chassis mounting ',
      60,
    ),
    locationLabel: fillText(
      'Workshop mezzanine, second shelving unit from the window ',
      80,
    ),
    parts: [
      [
        fillText('WMWMWHS100-4K7-J-CHASSISMOUNT', 40),
        fillText(
          '4.7 kΩ wirewound power resistor in an aluminium housing, ',
          200,
        ),
        fillText('Third drawer from the top, behind the heat sinks ', 80),
        999_999,
        999_999,
        fillText(
          'Derate above 25 °C and mount on a heat sink with thermal paste. ',
          2000,
        ),
      ],
      ['X', '', null, 0, 0],
    ],
  },
  {name: 'B', locationLabel: null, parts: []},
];
