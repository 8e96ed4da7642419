import type {ReactElement, ReactNode} from 'react';
import type {IconName} from './Icon';
import {OptionList, type OptionListProps} from './OptionList';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  icon: IconName;
  onClose: () => void;
  /** Appears above the options. */
  children?: ReactNode;
}

/** A sheet that closes as soon as an option is chosen. */
export function OptionSheet<Value>({
  icon,
  onClose,
  onSelect,
  children,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet icon={icon} title={listProps.label} onClose={onClose}>
      {children}
      {listProps.options.length > 0 && (
        <OptionList {...listProps} onSelect={selectOption} />
      )}
    </Sheet>
  );
}
