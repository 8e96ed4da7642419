import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** The header stays on screen, so its text grows less than the content's. */
export const HEADER_MAX_FONT_SCALE = 1.2;

const LONG_TITLE_LENGTH = 28;

interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** The background and the header row, below the status bar. */
export function ScreenFrame({
  header,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {gutterStyle} = useLayout();
  return (
    <View role="main" style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={[styles.header, gutterStyle]}>{header}</View>
      {children}
    </View>
  );
}

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // The second tap of a double tap would close the previous screen too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
  );
}

interface ScreenProps {
  title: string;
  /** Keeps the letter case of a title that the user typed. */
  isUserTitle?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  isUserTitle,
  action,
  children,
}: ScreenProps): ReactElement {
  const userTitleVariant =
    title.length > LONG_TITLE_LENGTH ? 'strong' : 'title';
  const header = (
    <>
      <BackButton />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant={isUserTitle ? userTitleVariant : 'header'}
          align="center"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          testID="header-title"
          style={styles.titleText}>
          {title}
        </AppText>
        <View style={styles.underline} />
      </View>
      <View style={styles.action}>{action}</View>
    </>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingBottom: spacing.gap,
  },
  title: {flex: 1, alignItems: 'center', gap: 5},
  titleText: {alignSelf: 'stretch'},
  underline: {
    width: 20,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  action: {width: sizes.touchTarget},
});
