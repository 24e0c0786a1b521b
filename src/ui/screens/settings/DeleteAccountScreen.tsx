import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/account';
import { useAuth, type SharedSite } from '../../../app/auth';
import { useIsOffline } from '../../../app/connectivity';
import { useSiteSelection } from '../../../app/currentSite';
import { getMemberName, useMemberActions } from '../../../app/members';
import { useSiteActions } from '../../../app/sites';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { SharedSiteCard, type SiteDecision } from './SharedSiteCard';

const CONSEQUENCES = [
  { key: 'data', icon: 'account-remove-outline' },
  { key: 'sites', icon: 'barn' },
  { key: 'logs', icon: 'history' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { sites } = useSiteSelection();
  const { deleteAccount } = useAuth();
  const { deleteSite } = useSiteActions();
  const { handOverSite } = useMemberActions();
  const { showToast, showError } = useToast();
  const isOffline = useIsOffline();
  const [refusedSites, setRefusedSites] = useState<SharedSite[]>([]);
  const [decisionsBySiteId, setDecisionsBySiteId] = useState<Record<string, SiteDecision>>({});
  const [isConfirming, setIsConfirming] = useState(false);

  // The cached member count may be out of date, so the server's refusal adds to it.
  const sharedSites = sites.filter(
    ({ id, role, memberCount }) =>
      role === 'owner' && (memberCount > 1 || refusedSites.some((site) => site.id === id)),
  );
  const decisions = sharedSites.flatMap(({ id }) => decisionsBySiteId[id] ?? []);
  const decisionTexts = decisions.map(({ site, newOwner }) =>
    newOwner
      ? t('accountDeletion.willHandOver', { site: site.name, owner: getMemberName(newOwner) })
      : t('accountDeletion.willDelete', { site: site.name }),
  );

  // Deleting the current site closes this screen, so the outcome is shown in a toast.
  async function applyDecisionsAndDelete(): Promise<void> {
    for (const { site, newOwner } of decisions) {
      await (newOwner ? handOverSite(newOwner.id) : deleteSite(site.id));
    }
    const blockingSites = await deleteAccount();
    setRefusedSites(blockingSites);
    if (blockingSites.length === 0) showToast(t('accountDeletion.done'));
    else showError(t('problems.account_owns_shared_sites'));
  }

  return (
    <Screen
      title={t('accountDeletion.title')}
      subtitle={email}
      footer={
        <Button
          variant="stop"
          label={t('accountDeletion.submit')}
          isDisabled={isOffline || decisions.length < sharedSites.length}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListCard>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`accountDeletion.${key}Title`)}
            subtitle={t(`accountDeletion.${key}Message`)}
          />
        ))}
      </ListCard>
      {sharedSites.length > 0 && (
        <Notice
          tone="warning"
          title={t('accountDeletion.decideTitle')}
          message={t('accountDeletion.decideMessage')}
        />
      )}
      {sharedSites.map((site) => (
        <SharedSiteCard
          key={site.id}
          site={site}
          decision={decisionsBySiteId[site.id]}
          onDecide={(decision) =>
            setDecisionsBySiteId({ ...decisionsBySiteId, [site.id]: decision })
          }
        />
      ))}
      {isConfirming && (
        <ConfirmSheet
          title={t('accountDeletion.confirmTitle')}
          message={[...decisionTexts, t('accountDeletion.confirmMessage')].join(' ')}
          confirmLabel={t('accountDeletion.confirm')}
          isDestructive
          onConfirm={() => applyDecisionsAndDelete().catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
