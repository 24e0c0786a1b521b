import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action, Condition, Trigger } from '../../../../protocol/routineTypes';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { iconsByPartType } from '../routineIcons';
import type { PartSheetProps } from './PartSheet';

/** For each type of a part, in the order offered, the function that renders its sheet. */
export type SheetsByType<Part extends { type: string }> = {
  [Type in Part['type']]: (props: PartSheetProps<Extract<Part, { type: Type }>>) => ReactNode;
};

interface TypedPartSheetProps<Part extends { type: string }> {
  part: Part | undefined;
  onDone: (part: Part) => void;
  onRemove?: () => void;
  onClose: () => void;
  question: string;
  sheetsByType: SheetsByType<Part>;
}

/** Asks for the type of a new part, then shows the sheet of that type. */
export function TypedPartSheet<Part extends Trigger | Condition | Action>(
  props: TypedPartSheetProps<Part>,
): ReactNode {
  const { question, sheetsByType, part, onDone, onRemove, onClose } = props;
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<Part['type'] | undefined>(part?.type);

  if (selectedType) {
    // The cast is safe because `part` is passed only when its type is `selectedType`.
    const TypeSheet = sheetsByType[selectedType] as unknown as (
      props: PartSheetProps<Part>,
    ) => ReactNode;
    return (
      <TypeSheet
        part={part?.type === selectedType ? part : undefined}
        onDone={onDone}
        callbacks={{ onClose, onRemove, onChangeType: () => setSelectedType(undefined) }}
      />
    );
  }
  const types = Object.keys(sheetsByType) as (Trigger | Condition | Action)['type'][];
  return (
    <Sheet title={question} onClose={onClose}>
      <ListCard>
        {types.map((type) => (
          <ListRow
            key={type}
            hasIconTile
            icon={iconsByPartType[type]}
            title={t(`routines.types.${type}.title`)}
            subtitle={t(`routines.types.${type}.hint`)}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
