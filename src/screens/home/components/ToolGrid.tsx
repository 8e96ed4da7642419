import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/metrics';

const TOOLS = [
  {route: 'OhmsLaw', name: 'ohmsLaw', icon: 'omega'},
  {route: 'Divider', name: 'divider', icon: 'resistor-nodes'},
  {route: 'ColorCode', name: 'colorCode', icon: 'palette-outline'},
  {route: 'Combinations', name: 'combinations', icon: 'vector-combine'},
  {route: 'AwgTable', name: 'awg', icon: 'record-circle-outline'},
] as const;

export function ToolGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isNarrow} = useLayout();

  return (
    <Columns>
      {TOOLS.map(({route, name, icon}, index) => {
        const title = t(`${name}.title`);
        const subtitle = t(`${name}.hint`);
        const openTool = () => navigation.navigate(route);
        const isFullWidth = isNarrow || index === TOOLS.length - 1;
        return (
          <Card key={route} style={styles.card}>
            {isFullWidth ? (
              <ListRow
                icon={icon}
                title={title}
                subtitle={subtitle}
                onPress={openTool}
              />
            ) : (
              <Touchable
                label={`${title}, ${subtitle}`}
                onPress={openTool}
                style={styles.tile}>
                <IconTile icon={icon} />
                <View>
                  <AppText variant="heading">{title}</AppText>
                  <AppText variant="caption" color="secondaryText">
                    {subtitle}
                  </AppText>
                </View>
              </Touchable>
            )}
          </Card>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  tile: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.gap,
    paddingBottom: 14,
  },
});
