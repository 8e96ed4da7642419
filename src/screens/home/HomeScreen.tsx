import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {fieldBoxStyle} from '../../components/Field';
import {FigureStrip} from '../../components/FigureStrip';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {HEADER_MAX_FONT_SCALE, ScreenFrame} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionTitle} from '../../components/SectionTitle';
import {Touchable} from '../../components/Touchable';
import {useSummary} from '../../hooks/inventoryQueries';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../models/routes';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {DraftNotice} from './components/DraftNotice';
import {ToolGrid} from './components/ToolGrid';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormat();
  const summary = useSummary();

  const header = (
    <>
      <View style={styles.logo}>
        <Icon name="omega" size={26} color="textOnFill" />
      </View>
      <AppText
        variant="display"
        role="heading"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        testID="header-title"
        style={styles.name}>
        Stockohm
      </AppText>
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <ScreenFrame header={header}>
      <ScrollContent>
        <Touchable
          label={t('search.placeholder')}
          onPress={() => navigation.navigate('Search')}
          style={[fieldBoxStyle, styles.search]}>
          <Icon name="magnify" color="secondaryText" />
          <AppText color="secondaryText">{t('search.placeholder')}</AppText>
        </Touchable>
        <DraftNotice />

        <SectionTitle title={t('home.inventory')} />
        <QueryContent query={summary} isInline skeletonRowCount={1}>
          {({catalogCount, itemCount, lowStockCount}) => (
            <FigureStrip
              figures={[
                {label: t('catalogs.title'), value: formatCount(catalogCount)},
                {label: t('home.items'), value: formatCount(itemCount)},
                {
                  label: t('lowStock.title'),
                  value: formatCount(lowStockCount),
                  isWarning: lowStockCount > 0,
                  onPress: () => navigation.navigate('LowStock'),
                },
              ]}
            />
          )}
        </QueryContent>
        <Card>
          <ListRow
            icon="archive-outline"
            title={t('catalogs.title')}
            subtitle={t('home.catalogsHint')}
            onPress={() => navigation.navigate('CatalogList')}
          />
        </Card>

        <SectionTitle title={t('home.tools')} />
        <ToolGrid />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  name: {flex: 1, marginLeft: 4},
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 6,
  },
});
