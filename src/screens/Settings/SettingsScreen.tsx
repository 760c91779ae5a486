import type { ReactElement } from 'react';
import { ScrollingPage } from '../../component/Page';
import { ContentSection } from './ContentSection';
import { DisplaySection } from './DisplaySection';
import { StorageSection } from './StorageSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollingPage>
      <DisplaySection />
      <ContentSection />
      <StorageSection />
    </ScrollingPage>
  );
}
