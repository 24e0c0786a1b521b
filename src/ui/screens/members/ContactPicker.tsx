import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../app/services';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { PickerList } from '../../components/PickerList';
import { SectionLabel } from '../../components/SectionLabel';

export function ContactPicker({ onPick }: { onPick: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const pick = useMutation({
    mutationFn: () => contacts.pickContact(),
    onSuccess(result) {
      const [email, ...otherEmails] = result.status === 'picked' ? result.emails : [];
      if (email && otherEmails.length === 0) onPick(email);
    },
  });
  const status = pick.data?.status;
  const emails = pick.data?.status === 'picked' ? pick.data.emails : undefined;

  return (
    <>
      <ListCard>
        <ListRow
          icon="contacts-outline"
          tone="action"
          title={t('members.pickContact')}
          isDisabled={pick.isPending}
          onPress={() => pick.mutate()}
        />
      </ListCard>
      {(status === 'denied' || status === 'blocked') && (
        <PermissionNotice
          status={status}
          message={t('members.contactsDenied')}
          onRequestAgain={() => pick.mutate()}
        />
      )}
      {status === 'unavailable' && <Notice message={t('members.contactUnavailable')} />}
      {emails?.length === 0 && <Notice message={t('members.contactWithoutEmail')} />}
      {/* Not a sheet: iOS is still dismissing its contact picker and could not present one. */}
      {emails && emails.length > 1 && (
        <>
          <SectionLabel>{t('members.pickAddress')}</SectionLabel>
          <PickerList
            options={emails.map((email) => ({ value: email, title: email }))}
            value={null}
            onSelect={(email) => {
              pick.reset();
              onPick(email);
            }}
          />
        </>
      )}
    </>
  );
}
