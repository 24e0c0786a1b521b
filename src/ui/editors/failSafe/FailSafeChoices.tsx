import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../../app/dashboard';
import { ListCard } from '../../components/Card';
import { ChoiceRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';

type FailSafeValue = Pick<Device, 'failSafe' | 'isLifeSupport'>;

const FAIL_SAFES = ['off_on_loss', 'hold'] as const;
const failSafeIcons = { off_on_loss: 'power', hold: 'play-circle-outline' } as const;

interface FailSafeChoicesProps {
  hasOutput: boolean;
  value: FailSafeValue;
  isDisabled: boolean;
  onChange: (changes: Partial<FailSafeValue>) => void;
}

/** What the output does without a network, and whether the device is life support. */
export function FailSafeChoices(props: FailSafeChoicesProps): ReactNode {
  const { hasOutput, value, isDisabled, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      {hasOutput && (
        <>
          <SectionLabel>{t('devices.failSafe.networkLoss')}</SectionLabel>
          <ListCard role="radiogroup" aria-label={t('devices.failSafe.networkLoss')}>
            {FAIL_SAFES.map((failSafe) => (
              <ChoiceRow
                key={failSafe}
                icon={failSafeIcons[failSafe]}
                title={t(`devices.failSafe.${failSafe}`)}
                subtitle={t(`devices.failSafe.${failSafe}Hint`)}
                isSelected={value.failSafe === failSafe}
                isDisabled={isDisabled}
                onPress={() => onChange({ failSafe })}
              />
            ))}
          </ListCard>
        </>
      )}
      <ListCard>
        <SwitchRow
          icon="heart-pulse"
          title={t('devices.failSafe.lifeSupport')}
          subtitle={t(
            `devices.failSafe.${hasOutput ? 'lifeSupportHint' : 'sensorLifeSupportHint'}`,
          )}
          isOn={value.isLifeSupport}
          isDisabled={isDisabled}
          onChange={(isLifeSupport) => onChange({ isLifeSupport })}
        />
      </ListCard>
      {hasOutput && value.isLifeSupport && value.failSafe === 'off_on_loss' && (
        <Notice tone="warning" message={t('devices.failSafe.lifeSupportWarning')} />
      )}
    </>
  );
}
