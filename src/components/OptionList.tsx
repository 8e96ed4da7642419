import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {joinLabels} from '../utils/text';
import {AppText} from './AppText';
import {RowGroup} from './Card';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  trailingText?: string;
}

export interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({
  label,
  options,
  selected,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(option => {
          const isSelected = option.value === selected;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={joinLabels([
                option.label,
                option.detail,
                option.trailingText,
              ])}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={styles.option}>
              {option.leading}
              <View style={styles.text}>
                <AppText variant="heading">{option.label}</AppText>
                {option.detail ? (
                  <AppText variant="caption" color="secondaryText">
                    {option.detail}
                  </AppText>
                ) : null}
              </View>
              {option.trailingText ? (
                <AppText variant="figure" color="secondaryText" align="right">
                  {option.trailingText}
                </AppText>
              ) : null}
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'accent' : 'raisedBorder'}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
  },
  text: {flex: 1},
});
