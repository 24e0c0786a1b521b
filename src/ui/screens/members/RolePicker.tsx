import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignableRole } from '../../../app/members';
import type { Role } from '../../../protocol/types';
import { ListCard } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { roleIcons } from './roleIcons';

const ASSIGNABLE_ROLES: AssignableRole[] = ['operator', 'viewer'];

interface RolePickerProps {
  value: Role;
  onChange: (role: AssignableRole) => void;
  isDisabled?: boolean;
}

export function RolePicker({ value, onChange, isDisabled }: RolePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('members.role')}</SectionLabel>
      <ListCard role="radiogroup" aria-label={t('members.role')}>
        {ASSIGNABLE_ROLES.map((role) => (
          <ChoiceRow
            key={role}
            icon={roleIcons[role]}
            title={t(`members.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
            isSelected={role === value}
            isDisabled={isDisabled}
            onPress={() => onChange(role)}
          />
        ))}
      </ListCard>
    </>
  );
}
