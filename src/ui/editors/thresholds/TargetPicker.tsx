import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../../app/dashboard';
import { matchesSearch } from '../../../format/search';
import { ListCard } from '../../components/Card';
import { getDeviceIcon } from '../../components/deviceIcons';
import { ChoiceRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { findTargetRisk, type Limit } from './failSafeTargets';

const MAX_LISTED_MATCH_COUNT = 12;

interface TargetPickerProps {
  limit: Limit;
  outputs: Device[];
  targetIds: string[];
  onChange: (targetIds: string[]) => void;
}

/** The outputs that one limit switches off. A large zone lists its chosen and first few only. */
export function TargetPicker({
  limit,
  outputs,
  targetIds,
  onChange,
}: TargetPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isTarget = ({ id }: Device): boolean => targetIds.includes(id);
  const matches = outputs
    .filter(({ name }) => matchesSearch(name, searchText))
    .slice(0, MAX_LISTED_MATCH_COUNT);
  const listedOutputs = outputs.filter((output) => isTarget(output) || matches.includes(output));

  function toggleTarget(output: Device): void {
    const otherIds = targetIds.filter((id) => id !== output.id);
    onChange(isTarget(output) ? otherIds : [...otherIds, output.id]);
  }

  return (
    <>
      <SectionLabel>{t(`thresholds.targets.${limit.limitType}`)}</SectionLabel>
      {outputs.length > MAX_LISTED_MATCH_COUNT && (
        <SearchField
          label={t('thresholds.searchOutputs', { count: outputs.length })}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListCard testID={`targets-${limit.limitType}`}>
        {listedOutputs.map((output) => (
          <ChoiceRow
            key={output.id}
            role="checkbox"
            icon={getDeviceIcon(output)}
            title={output.name}
            subtitle={output.id === limit.deviceId ? t('thresholds.ownOutput') : undefined}
            isSelected={isTarget(output)}
            onPress={() => toggleTarget(output)}
          />
        ))}
      </ListCard>
      {outputs.filter(isTarget).map((output) => {
        const risk = findTargetRisk(output, limit);
        const message = risk && t(`thresholds.targetWarning.${risk}`, { name: output.name });
        return message && <Notice key={output.id} tone="warning" message={message} />;
      })}
    </>
  );
}
