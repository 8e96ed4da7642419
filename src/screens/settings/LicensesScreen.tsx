import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import notices from '../../assets/data/licenses.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/metrics';

type LicenseNotice = (typeof notices)[number];

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const {scrollContentStyle} = useLayout();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen title={t('settings.licenses')}>
      <FlatList
        data={notices}
        keyExtractor={notice => notice.name}
        renderItem={({item}) => (
          <Card>
            <ListRow
              icon="package-variant-closed"
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenNotice(item)}
            />
          </Card>
        )}
        contentContainerStyle={[scrollContentStyle, styles.list]}
      />
      {openNotice && (
        <Sheet
          icon="scale-balance"
          title={openNotice.name}
          subtitle={openNotice.license}
          cancelLabel={t('common.done')}
          onClose={() => setOpenNotice(null)}>
          <AppText variant="caption" color="secondaryText">
            {openNotice.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.small}});
