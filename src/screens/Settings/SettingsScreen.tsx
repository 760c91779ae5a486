import type { ReactElement } from 'react';
import { ScrollingPage } from '../../component/Page';
import { ContentSection } from './ContentSection';
import { DailySection } from './daily/DailySection';
import { DisplaySection } from './DisplaySection';
import { StorageSection } from './StorageSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollingPage>
      <DisplaySection />
      <DailySection />
      <SyncSection />
      <ContentSection />
      <StorageSection />
    </ScrollingPage>
  );
}
