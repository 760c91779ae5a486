import type { ReactElement } from 'react';
import { useAfterPaint } from '../../component/afterPaint';
import { ScrollingPage } from '../../component/Page';
import { ContentSection } from './ContentSection';
import { DailySection } from './daily/DailySection';
import { DisplaySection } from './DisplaySection';
import { StorageSection } from './StorageSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const isPainted = useAfterPaint(true);
  return (
    <ScrollingPage>
      <DisplaySection />
      {/* The first section is painted before the rest. */}
      {isPainted && (
        <>
          <DailySection />
          <SyncSection />
          <ContentSection />
          <StorageSection />
        </>
      )}
    </ScrollingPage>
  );
}
