import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useDispatch} from 'react-redux';
import {filterGauges} from '../../calculators/wireGauge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SearchField} from '../../components/SearchField';
import {useAppSelector} from '../../features/store';
import {updateWire} from '../../features/wireSlice';
import {useLayout} from '../../hooks/useLayout';
import type {ScreenProps} from '../../models/routes';
import {spacing} from '../../theme/metrics';
import {GaugeTable} from './components/GaugeTable';

export function AwgTableScreen({
  navigation,
}: ScreenProps<'AwgTable'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {gutterStyle} = useLayout();
  const filter = useAppSelector(state => state.calculators.wire.filter);
  const setFilter = (text: string) => dispatch(updateWire({filter: text}));
  const rows = filterGauges(filter);

  return (
    <Screen title={t('awg.title')}>
      <View style={[gutterStyle, styles.filter]}>
        <SearchField
          label={t('awg.filter')}
          text={filter}
          onChangeText={setFilter}
        />
      </View>
      {rows.length > 0 ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          style={styles.table}>
          <GaugeTable
            rows={rows}
            onOpen={awg => navigation.navigate('AwgDetail', {awg})}
          />
        </KeyboardAvoidingView>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="magnify-close"
            title={t('awg.emptyTitle')}
            message={t('awg.emptyMessage')}>
            <Button label={t('awg.showAll')} onPress={() => setFilter('')} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {paddingBottom: spacing.gap},
  table: {flex: 1},
});
