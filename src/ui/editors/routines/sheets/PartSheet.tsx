import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { DevicePickerList, type DeviceChoice } from './DevicePickerList';

/** What closes a sheet that edits one part of a routine: a trigger, condition or action. */
export interface PartSheetCallbacks {
  onClose: () => void;
  /** Returns to the list of types. */
  onChangeType?: () => void;
  onRemove?: () => void;
}

export interface PartSheetProps<Part> {
  /** Undefined for a new part. */
  part: Part | undefined;
  onDone: (part: Part) => void;
  callbacks: PartSheetCallbacks;
}

interface FrameProps extends PropsWithChildren {
  title: string;
  /** Says that the test must hold, so that "unless it is low" is not entered as "below". */
  isCondition?: boolean;
  form: { dirty: boolean; submit: () => void };
  callbacks: PartSheetCallbacks;
  /** While set, the sheet shows this device list instead of its fields. */
  deviceChoice?: DeviceChoice | null;
  onDeviceChoiceEnd?: () => void;
}

export function PartSheet(props: FrameProps): ReactNode {
  const { title, isCondition, form, callbacks, deviceChoice, onDeviceChoiceEnd, children } = props;
  const { t } = useTranslation();
  const closeProps = { onClose: callbacks.onClose, isDirty: form.dirty };

  if (deviceChoice) {
    return (
      <Sheet {...closeProps} title={deviceChoice.title} onBack={onDeviceChoiceEnd} isFullHeight>
        <DevicePickerList
          {...deviceChoice}
          onSelect={(device) => {
            deviceChoice.onSelect(device);
            onDeviceChoiceEnd?.();
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...closeProps}
      title={isCondition ? t('routines.editor.conditionQuestion') : title}
      subtitle={isCondition ? title : undefined}
      footer={<Button label={t('common.done')} onPress={form.submit} />}
    >
      {children}
      {callbacks.onChangeType || callbacks.onRemove ? (
        <ListCard>
          {callbacks.onChangeType && (
            <ListRow
              tone="action"
              icon="swap-horizontal"
              title={t('routines.editor.changeType')}
              onPress={callbacks.onChangeType}
            />
          )}
          {callbacks.onRemove && (
            <ListRow
              tone="destructive"
              icon="trash-can-outline"
              title={t('routines.editor.removePart')}
              onPress={callbacks.onRemove}
            />
          )}
        </ListCard>
      ) : null}
    </Sheet>
  );
}
