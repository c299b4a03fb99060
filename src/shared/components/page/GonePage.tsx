import type {IconName} from '../base/Icon';
import {EmptyState} from '../feedback/states';
import {Page} from './Page';

interface GonePageProps {
  header: string;
  icon: IconName;
  title: string;
  message?: string;
}

/** Stands in for a screen whose record has left the phone. */
export function GonePage({header, ...why}: GonePageProps) {
  return (
    <Page title={header}>
      <EmptyState tone="neutral" {...why} />
    </Page>
  );
}
