import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../format/search';
import { ListCard } from './Card';
import type { IconName } from './Icon';
import { ChoiceRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

export const MAX_UNSEARCHABLE_OPTION_COUNT = 7;
const MAX_VISIBLE_OPTION_COUNT = 50;

export interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export interface PickerListProps<Value> {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

/** A single-choice list. A long one gets a search field and renders only its first matches. */
export function PickerList<Value extends string | number>(
  props: PickerListProps<Value>,
): ReactNode {
  const { options, value, onSelect, emptyMessage } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ title, subtitle = '' }) =>
    matchesSearch(`${title} ${subtitle}`, searchText),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <>
      {options.length > MAX_UNSEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" align="center">
          {(options.length === 0 && emptyMessage) || t('common.noMatches')}
        </Text>
      ) : (
        <ListCard role="radiogroup">
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(({ value: optionValue, ...row }) => (
            <ChoiceRow
              key={optionValue}
              {...row}
              isSelected={optionValue === value}
              onPress={() => onSelect(optionValue)}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('common.moreMatches', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
