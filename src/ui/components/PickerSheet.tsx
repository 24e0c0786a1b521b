import type { ReactNode } from 'react';
import { MAX_UNSEARCHABLE_OPTION_COUNT, PickerList, type PickerListProps } from './PickerList';
import { Sheet } from './Sheet';

interface PickerSheetProps<Value> extends PickerListProps<Value> {
  title: string;
  /** Also called after a selection. */
  onClose: () => void;
}

export function PickerSheet<Value extends string | number>({
  title,
  onClose,
  onSelect,
  ...listProps
}: PickerSheetProps<Value>): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}

      isFullHeight={listProps.options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
    >
      <PickerList
        {...listProps}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
