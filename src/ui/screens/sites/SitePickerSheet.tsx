import type { ReactNode } from 'react';
import { useSite, useSiteSelection } from '../../../app/currentSite';
import { PickerSheet } from '../../components/PickerSheet';

export function SitePickerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const site = useSite();
  const { sites, selectSite } = useSiteSelection();
  const options = sites.map(({ id, name }) => ({ value: id, title: name }));
  return (
    <PickerSheet
      title={site.name}
      options={options}
      value={site.id}
      onSelect={selectSite}
      onClose={onClose}
    />
  );
}
