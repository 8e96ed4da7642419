import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import type {ColorName} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {ButtonRow} from './ButtonRow';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {SheetFrame} from './SheetFrame';

interface SheetProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  cancelLabel?: string;
  confirm?: ButtonProps;
  onClose: () => void;
}

/**
 * Open while mounted. On iOS, never open a second sheet, a picker or the share
 * sheet from one: UIKit silently refuses while a modal is closing.
 */
export function Sheet({
  icon,
  iconColor,
  title,
  subtitle,
  children,
  cancelLabel,
  confirm,
  onClose,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  const paddingHorizontal = isNarrow ? spacing.gutter : spacing.sheet;

  return (
    <SheetFrame label={title} onClose={onClose}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingHorizontal}]}>
        <View style={styles.header}>
          <IconTile icon={icon} color={iconColor} size={48} />
          <View style={styles.headerText}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.buttons, {paddingHorizontal}]}>
        <ButtonRow weights={[1, 4]}>
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          {confirm && <Button variant="primary" {...confirm} />}
        </ButtonRow>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.gap, paddingBottom: 4},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  headerText: {flex: 1},
  buttons: {paddingTop: spacing.gap},
});
