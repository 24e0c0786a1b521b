import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedSite } from '../../../app/auth';
import { getMemberName, useMembersQuery, type Membership } from '../../../app/members';
import { ListCard } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import { PickerList } from '../../components/PickerList';
import { QueryView } from '../../components/QueryView';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';

/** `newOwner` is null when the site is to be deleted. */
export interface SiteDecision {
  site: SharedSite;
  newOwner: Membership | null;
}

interface SharedSiteCardProps {
  site: SharedSite;
  decision: SiteDecision | undefined;
  onDecide: (decision: SiteDecision) => void;
}

function NewOwnerList({ site, decision, onDecide }: SharedSiteCardProps): ReactNode {
  const { t } = useTranslation();
  const members = useMembersQuery(site.id);
  return (
    <QueryView query={members}>
      {(memberships) => (
        <PickerList
          options={memberships
            .filter(({ status, role }) => status === 'active' && role !== 'owner')
            .map((member) => ({
              value: member.id,
              title: getMemberName(member),
              subtitle: `${t(`members.roles.${member.role}`)} · ${member.inviteEmail}`,
            }))}
          value={decision?.newOwner?.id}
          onSelect={(memberId) => {
            const newOwner = memberships.find(({ id }) => id === memberId);
            if (newOwner) onDecide({ site, newOwner });
          }}
        />
      )}
    </QueryView>
  );
}

export function SharedSiteCard({ site, decision, onDecide }: SharedSiteCardProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const newOwner = decision?.newOwner;

  return (
    <>
      <SectionLabel>{site.name}</SectionLabel>
      <ListCard role="radiogroup" aria-label={site.name}>
        <ChoiceRow
          icon="crown-outline"
          title={
            newOwner
              ? t('accountDeletion.handOverTo', { name: getMemberName(newOwner) })
              : t('accountDeletion.handOver')
          }
          isSelected={Boolean(newOwner)}
          onPress={() => setIsPickerOpen(true)}
        />
        <ChoiceRow
          icon="trash-can-outline"
          tone="destructive"
          title={t('sites.delete')}
          isSelected={newOwner === null}
          onPress={() => onDecide({ site, newOwner: null })}
        />
      </ListCard>
      {isPickerOpen && (
        <Sheet
          title={t('accountDeletion.pickOwner', { name: site.name })}
          onClose={() => setIsPickerOpen(false)}
        >
          <NewOwnerList
            site={site}
            decision={decision}
            onDecide={(newDecision) => {
              setIsPickerOpen(false);
              onDecide(newDecision);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
