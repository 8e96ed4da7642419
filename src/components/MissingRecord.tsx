import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScrollContent} from './ScrollContent';

/** Takes the place of a screen whose record was deleted or replaced. */
export function MissingRecord({
  entity,
}: {
  entity: 'catalog' | 'item';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="file-question-outline"
        title={t(`errors.notFound.${entity}`)}
        message={t('errors.notFoundCause')}>
        <Button
          variant="primary"
          label={t('common.goHome')}
          onPress={() => navigation.dispatch(StackActions.popTo('Home'))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
