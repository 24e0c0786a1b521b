import type { ReactNode } from 'react';
import { useSiteTime } from '../../../../app/siteTime';
import { Notice } from '../../../components/Notice';

export function TimeZoneNote(): ReactNode {
  const { timeZoneNote } = useSiteTime();
  return timeZoneNote ? <Notice icon="earth" message={timeZoneNote} /> : null;
}
