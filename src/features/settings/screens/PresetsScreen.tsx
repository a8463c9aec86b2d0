import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextDialog } from '@/src/components/common';
import { Button, ControlRow, RoundButton } from '@/src/components/core';
import { Page, PageBody, PageFoot, TitledCard } from '@/src/components/layout';
import { LIMITS } from '@/src/constants/limits';
import { addPreset, removePreset } from '@/src/domain/actions/settings';
import { useAction } from '@/src/hooks/useAction';
import { usePresets } from '@/src/hooks/usePresets';
import { useServices } from '@/src/hooks/useServices';

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { book, notices, ports } = useServices();
  const act = useAction();
  const presets = usePresets();
  const [adding, setAdding] = useState(false);
  const regionSymbol = ports.locale.currencySymbol;

  function startAdding(): void {
    if (presets.length < LIMITS.presets) setAdding(true);
    else notices.tell(t('common.refusal.presetLimit'));
  }

  return (
    <Page title={t('settings.presets')}>
      <PageBody>
        <TitledCard note={t('settings.presetsHint')}>
          {presets.map((symbol) => (
            <ControlRow key={symbol} title={symbol}>
              <RoundButton
                look="bare"
                icon={Trash}
                label={t('settings.removePreset', { symbol })}
                onPress={() => act(removePreset, symbol, regionSymbol)}
              />
            </ControlRow>
          ))}
        </TitledCard>
      </PageBody>
      <PageFoot>
        <Button label={t('settings.addPreset')} onPress={startAdding} />
      </PageFoot>
      {adding && (
        <TextDialog
          title={t('settings.addPreset')}
          label={t('editor.symbol')}
          rule="symbol"
          onSave={(symbol) => book.run(addPreset, symbol, regionSymbol)}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}
