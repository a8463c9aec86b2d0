import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Keypad } from '@/src/components/common';
import { Button, Callout, RoundButton } from '@/src/components/core';
import { ButtonRow, Page, PageBody, PageFoot } from '@/src/components/layout';
import { useItemForm } from '../hooks/useItemForm';
import type { Round } from '../hooks/useRound';
import { EditorActions } from './EditorActions';
import { ItemFieldsCard } from './ItemFieldsCard';

export function ItemEditor({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const form = useItemForm(round);
  const { item, tabId, next, underWay } = round;
  const invalid = form.amount.cents === null;
  // On a narrow phone three worded buttons would take a second line from the form.
  const narrow = useWindowDimensions().width < 360;
  const skip = { label: t('editor.skip'), onPress: form.skip };
  const title = underWay
    ? t('editor.roundTitle', { place: round.place + 1, total: round.length })
    : t(item ? 'editor.editTitle' : 'editor.newTitle');

  return (
    <Page
      title={title}
      actions={
        item && <EditorActions item={item} tabId={tabId ?? item.tabId} onDeleted={form.leave} />
      }
    >
      <PageBody>
        <ItemFieldsCard form={form} round={round} />
      </PageBody>
      <PageFoot>
        {form.failure !== null && <Callout tone="danger" text={form.failure} />}
        <Keypad onKey={form.amount.press} />
        <ButtonRow>
          {next &&
            (narrow ? (
              <RoundButton icon={SkipForward} {...skip} />
            ) : (
              <Button look="plain" {...skip} />
            ))}
          {next && (
            <Button
              look="plain"
              label={t('editor.saveAndNext')}
              disabled={invalid}
              onPress={form.saveAndNext}
            />
          )}
          <Button
            testID="save"
            label={t('common.save')}
            disabled={invalid}
            onPress={next ? form.save : form.saveAndNext}
          />
        </ButtonRow>
      </PageFoot>
    </Page>
  );
}
