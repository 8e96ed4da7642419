import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChoiceProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: {value: Value; label: string}[];
  selected: Value;
  onSelect: (value: Value) => void;
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value> {
  groupStyle: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

function ChoiceGroup<Value>({
  label,
  options,
  selected,
  onSelect,
  groupStyle,
  optionStyle,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, groupStyle]}>
      {options.map(option => {
        const isSelected = option.value === selected;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            // A phone's screen reader does not speak the group's own name.
            accessibilityHint={label}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onSelect(option.value)}
            style={[styles.option, optionStyle, isSelected && styles.selected]}>
            {isSelected && <Icon name="check" size={16} color="textOnFill" />}
            <AppText
              variant="strong"
              color={isSelected ? 'textOnFill' : 'text'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SegmentedControl<Value>(
  props: ChoiceProps<Value>,
): ReactElement {
  return (
    <ChoiceGroup
      {...props}
      groupStyle={styles.segments}
      optionStyle={styles.segment}
    />
  );
}

export function ChipGroup<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ChoiceGroup
      {...props}
      groupStyle={styles.chips}
      optionStyle={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 40,
    maxWidth: '100%',
  },
  selected: {backgroundColor: colors.accent, borderColor: colors.accent},
  segments: {
    padding: 4,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  segment: {flexGrow: 1, paddingHorizontal: 6, borderRadius: 10},
  chips: {gap: spacing.small},
  chip: {
    paddingHorizontal: 11,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
});
