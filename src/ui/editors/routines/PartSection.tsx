import { useState, type ReactNode } from 'react';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineContext } from '../../../app/routineContext';
import type { RoutineContext } from '../../../format/routines/context';
import type { RowText } from '../../../format/routines/text';
import type { Action, Condition, Trigger } from '../../../protocol/routineTypes';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import type { ColorName } from '../../theme/colors';
import { getPartIcon } from './routineIcons';
import { TypedPartSheet, type SheetsByType } from './sheets/TypedPartSheet';

interface PartSectionProps<Part extends { type: string }> {
  label: string;
  addLabel: string;
  /** The title of the list of types. */
  question: string;
  iconColor: ColorName;
  sheetsByType: SheetsByType<Part>;
  summarize: (context: RoutineContext, part: Part) => RowText;
  parts: Part[];
  /** A section that holds one part offers to replace it, but not to remove it. */
  maxCount: number;
  onChange: (parts: Part[]) => void;
  getPartError: (index: number) => string | undefined;
  /** Shown at the add row while the section is empty. */
  emptyError?: string;
}

/** The summary rows of a routine's trigger, conditions or actions. Each opens its sheet. */
export function PartSection<Part extends Trigger | Condition | Action>(
  props: PartSectionProps<Part>,
): ReactNode {
  const { parts, maxCount, onChange } = props;
  const context = useRoutineContext();
  const { canControl } = usePermissions();
  // An index of `parts.length` is a new part.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replacePart(index: number, ...replacements: Part[]): void {
    onChange([...parts.slice(0, index), ...replacements, ...parts.slice(index + 1)]);
    setEditedIndex(null);
  }

  if (!canControl && parts.length === 0) return null;
  return (
    <>
      <SectionLabel>{props.label}</SectionLabel>
      <ListCard>
        {parts.map((part, index) => (
          <ListRow
            key={index}
            hasIconTile
            icon={getPartIcon(context, part)}
            iconColor={props.iconColor}
            {...props.summarize(context, part)}
            error={props.getPartError(index)}
            onPress={canControl ? () => setEditedIndex(index) : undefined}
          />
        ))}
        {canControl && parts.length < maxCount && (
          <ListRow
            isAlignedWithTiles
            tone="action"
            icon="plus"
            title={props.addLabel}
            error={parts.length === 0 ? props.emptyError : undefined}
            onPress={() => setEditedIndex(parts.length)}
          />
        )}
      </ListCard>
      {editedIndex !== null && (
        <TypedPartSheet
          question={props.question}
          sheetsByType={props.sheetsByType}
          part={parts[editedIndex]}
          onDone={(part) => replacePart(editedIndex, part)}
          onRemove={maxCount > 1 && parts[editedIndex] ? () => replacePart(editedIndex) : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
