import {foldText} from '../../utils/text';

/** In each list, an earlier name outranks a later one. */
const HEADER_NAMES = {
  partNumber: [
    'Manufacturer Part Number',
    'Manufacture Part Number',
    'Manufacturer Part',
    'Manufacturer Part No',
    'MFG Part',
    'MFG Part Number',
    'Mfr Part',
    'Mfr Part Number',
    'Mfr. No',
    'Mfr. #',
    'MPN',
    'Part Number',
    'Part No',
    'Part #',
    'P/N',
    'Part Code',
    'Product Number',
    'IPN',
    'LibRef',
    'Código do componente',
    'Código do fabricante',
    'Código da peça',
    'Código',
    'Cód.',
    'Code',
  ],
  name: [
    'Part Name',
    'Name',
    'Value',
    'Nome',
    'Valor',
    'Componente',
    'Component',
    'Peça',
    'Material',
  ],
  distributorNumber: [
    'LCSC Part Number',
    'LCSC Part',
    'Digi-Key Part #',
    'Digi-Key Part Number',
    'Mouser No',
    'Mouser #',
    'Mouser Part Number',
    'Supplier Part',
    'SPN',
    'SKU',
  ],
  // Some BOMs put the reference designator here, so it ranks below all others.
  part: ['Part'],
  description: [
    'Description',
    'Desc.',
    'Part Description',
    'Comment',
    'Product Name',
    'Descrição',
  ],
  quantity: [
    'Quantity',
    'Qty',
    'Order Qty.',
    'Qty Ordered',
    'Quantity Ordered',
    'Qty on Hand',
    'On Hand',
    'In Stock',
    'Total Stock',
    'Stock',
    'Amount',
    'Count',
    'Quantidade',
    'Qtd',
    'Qtde',
    'Quant.',
    'Estoque',
    'Em estoque',
  ],
  storageLocation: [
    'Location',
    'Storage',
    'Storage Place',
    'Storage Location',
    'Bin Number',
    'Bin',
    'Drawer',
    'Local',
    'Local de armazenamento',
    'Localização',
    'Gaveta',
  ],
  catalog: [
    'Category',
    'Category Name',
    'Component Type',
    'Product Type',
    'Catalog',
    'Categoria',
    'Catálogo',
  ],
  lowStockThreshold: [
    'Minimum Stock',
    'Min Stock',
    'Min Amount',
    'Low-Stock Threshold',
    'Estoque mínimo',
    'Stock mínimo',
  ],
  notes: [
    'Notes',
    'Note',
    'Bench Notes',
    'Observações',
    'Obs.',
    'Anotações',
    'Notas',
  ],
};

export type ColumnRole = keyof typeof HEADER_NAMES;

/** Keeps # as a word, because "Mfr. #" is a part number and "Mfr." a maker. */
function createHeaderKey(header: string): string {
  return foldText(header)
    .replaceAll('#', 'no')
    .replace(/[^a-z0-9]/g, '');
}

const KNOWN_HEADERS = new Map(
  (Object.keys(HEADER_NAMES) as ColumnRole[]).flatMap(role =>
    HEADER_NAMES[role].map(
      (name, rank) => [createHeaderKey(name), {role, rank}] as const,
    ),
  ),
);

/** Returns the indexes of the columns that have `role`, best first. */
export function findColumns(headers: string[], role: ColumnRole): number[] {
  return headers
    .flatMap((header, index) => {
      const known = KNOWN_HEADERS.get(createHeaderKey(header));
      return known?.role === role ? [{index, rank: known.rank}] : [];
    })
    .sort(
      (first, second) => first.rank - second.rank || first.index - second.index,
    )
    .map(column => column.index);
}

export function countKnownHeaders(cells: string[]): number {
  return cells.filter(cell => KNOWN_HEADERS.has(createHeaderKey(cell))).length;
}
