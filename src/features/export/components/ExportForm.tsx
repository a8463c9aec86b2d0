import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SwitchRow, TickRow } from '@/src/components/core';
import { PageBody, PageFoot, TitledCard } from '@/src/components/layout';
import { useOpenTabId } from '@/src/hooks/useOpenTabId';
import { useServices } from '@/src/hooks/useServices';
import { useTabName } from '@/src/hooks/useTabName';
import { useTask } from '@/src/hooks/useTask';

export function ExportForm(): ReactElement {
  const { t } = useTranslation();
  const { exporting } = useServices();
  const openTabId = useOpenTabId();
  const tabName = useTabName();
  const { busy, run } = useTask(() => t('exporting.failed'));
  const [csv, setCsv] = useState(false);
  const [withHistory, setWithHistory] = useState(false);
  const [allTabs, setAllTabs] = useState(true);

  function share(): Promise<void> {
    const tabId = allTabs ? null : openTabId;
    return csv
      ? exporting.shareCsv(tabId, withHistory ? 'history' : 'balances')
      : exporting.sharePdf(tabId);
  }

  return (
    <>
      <PageBody>
        <TitledCard title={t('exporting.scope')}>
          <TickRow
            icon={Folder}
            title={t('exporting.currentTab')}
            hint={tabName(openTabId)}
            checked={!allTabs}
            onPress={() => setAllTabs(false)}
          />
          <TickRow
            icon={Folders}
            title={t('common.allTabs')}
            checked={allTabs}
            onPress={() => setAllTabs(true)}
          />
        </TitledCard>
        <TitledCard title={t('exporting.format')}>
          <TickRow
            icon={FileText}
            title="PDF"
            hint={t('exporting.pdfHint')}
            checked={!csv}
            onPress={() => setCsv(false)}
          />
          <TickRow
            icon={Table}
            title="CSV"
            hint={t('exporting.csvHint')}
            checked={csv}
            onPress={() => setCsv(true)}
          />
          {csv && (
            <SwitchRow
              icon={History}
              title={t('exporting.wholeHistory')}
              hint={t('exporting.wholeHistoryHint')}
              checked={withHistory}
              onPress={() => setWithHistory(!withHistory)}
            />
          )}
        </TitledCard>
      </PageBody>
      <PageFoot>
        <Button
          label={t(busy ? 'exporting.working' : 'exporting.title')}
          disabled={busy}
          onPress={() => run(share)}
        />
      </PageFoot>
    </>
  );
}
