import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export interface ItemFormParams {
  /** The item to edit. Without it, the form creates one. */
  itemId?: string;
  /** The item whose fields prefill a new one. */
  sourceItemId?: string;
  catalogId?: string;
  partCode?: string;
  description?: string;
  resumesDraft?: boolean;
  /** Set by the catalog form when it returns with a new catalog. */
  createdCatalogId?: string;
}

export type RouteParams = {
  Home: undefined;
  CatalogList: undefined;
  CatalogForm: {catalogId?: string; returnsToItemForm?: boolean};
  ItemList: {catalogId: string};
  ItemDetail: {itemId: string};
  ItemForm: ItemFormParams;
  PhotoViewer: {itemId: string; photoIndex: number};
  Search: undefined;
  LowStock: undefined;
  OhmsLaw: undefined;
  Divider: undefined;
  ColorCode: undefined;
  Combinations: undefined;
  AwgTable: undefined;
  AwgDetail: {awg: string};
  Settings: undefined;
  Licenses: undefined;
  BackupImport: undefined;
  SpreadsheetImport: {catalogId?: string};
  SpreadsheetExport: {catalogId?: string; isLowStock?: boolean};
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
