import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {RouteParams} from '../models/routes';
import {AwgDetailScreen} from '../screens/awg/AwgDetailScreen';
import {AwgTableScreen} from '../screens/awg/AwgTableScreen';
import {CatalogFormScreen} from '../screens/catalogs/CatalogFormScreen';
import {CatalogListScreen} from '../screens/catalogs/CatalogListScreen';
import {ColorCodeScreen} from '../screens/colorCode/ColorCodeScreen';
import {CombinationsScreen} from '../screens/combinations/CombinationsScreen';
import {DividerScreen} from '../screens/divider/DividerScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ItemDetailScreen} from '../screens/items/ItemDetailScreen';
import {ItemFormScreen} from '../screens/items/ItemFormScreen';
import {ItemListScreen} from '../screens/items/ItemListScreen';
import {PhotoViewerScreen} from '../screens/items/PhotoViewerScreen';
import {LowStockScreen} from '../screens/lowStock/LowStockScreen';
import {OhmsLawScreen} from '../screens/ohmsLaw/OhmsLawScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {BackupImportScreen} from '../screens/settings/BackupImportScreen';
import {LicensesScreen} from '../screens/settings/LicensesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SpreadsheetExportScreen} from '../screens/spreadsheets/SpreadsheetExportScreen';
import {SpreadsheetImportScreen} from '../screens/spreadsheets/SpreadsheetImportScreen';
import {colors} from '../theme/colors';

const Stack = createNativeStackNavigator<RouteParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export function RootNavigator({onReady}: {onReady: () => void}): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={onReady}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: 'Stockohm',
          animation,
          // From iOS 26, swiping back anywhere would compete with rows and photos.
          fullScreenGestureEnabled: false,
        }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="CatalogList" component={CatalogListScreen} />
        <Stack.Screen name="CatalogForm" component={CatalogFormScreen} />
        <Stack.Screen name="ItemList" component={ItemListScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="LowStock" component={LowStockScreen} />
        <Stack.Screen name="OhmsLaw" component={OhmsLawScreen} />
        <Stack.Screen name="Divider" component={DividerScreen} />
        <Stack.Screen name="ColorCode" component={ColorCodeScreen} />
        <Stack.Screen name="Combinations" component={CombinationsScreen} />
        <Stack.Screen name="AwgTable" component={AwgTableScreen} />
        <Stack.Screen name="AwgDetail" component={AwgDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="BackupImport" component={BackupImportScreen} />
        <Stack.Screen
          name="SpreadsheetImport"
          component={SpreadsheetImportScreen}
        />
        <Stack.Screen
          name="SpreadsheetExport"
          component={SpreadsheetExportScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
