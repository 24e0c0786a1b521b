import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import type { DeviceSelection } from './dashboardRows';

const icons = {
  search: 'magnify',
  favourites: 'star-outline',
  running: 'flash-off',
  attention: 'check-circle-outline',
} as const;

interface NoMatchesViewProps {
  selection: DeviceSelection;
  onReset: () => void;
}

export function NoMatchesView({ selection, onReset }: NoMatchesViewProps): ReactNode {
  const { t } = useTranslation();
  const cause = selection.filter && selection.searchText === '' ? selection.filter : 'search';
  return (
    <EmptyView
      icon={icons[cause]}
      title={t(`home.noMatches.${cause}`)}
      message={cause === 'favourites' ? t('home.favouritesHint') : undefined}
    >
      <Button variant="secondary" label={t('home.showAll')} onPress={onReset} />
    </EmptyView>
  );
}
