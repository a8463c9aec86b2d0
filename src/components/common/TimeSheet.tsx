import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import type { Instant } from '@/src/domain/time';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { Button, Label, Touchable } from '../core';
import { Sheet } from '../layout';

interface DialProps {
  name: string;
  columns: number;
  options: { label: string; at: Instant; chosen: boolean }[];
  onPick: (at: Instant) => void;
}

function Dial({ name, columns, options, onPick }: DialProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={name} style={styles.dial}>
      {options.map(({ label, at, chosen }, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={chosen}
          onPress={() => onPick(at)}
          style={[
            styles.option,
            { width: `${Math.floor(1000 / columns) / 10}%` },
            chosen && styles.chosen,
          ]}
        >
          <Label
            kind="label"
            maxFontSizeMultiplier={1}
            style={[styles.text, chosen && styles.chosenText]}
          >
            {label}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  value: Instant;
  onChange: (at: Instant) => void;
  onClose: () => void;
}

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** Picks a time of day: the hour, the ten minutes, then the exact minute if it matters. */
export function TimeSheet({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formats } = useServices();
  const time = dayjs(value).startOf('minute');
  const tens = time.minute() - (time.minute() % 10);
  const hours = upTo(24).map((hour) => ({
    label: String(hour),
    at: time.hour(hour).valueOf(),
    chosen: hour === time.hour(),
  }));
  const minutes = (list: number[], chosen: number): DialProps['options'] =>
    list.map((minute) => ({
      label: time.minute(minute).format(':mm'),
      at: time.minute(minute).valueOf(),
      chosen: minute === chosen,
    }));

  return (
    <Sheet title={formats.time(value)} onClose={onClose}>
      <View style={styles.body}>
        <Label kind="label">{t('common.picker.hour')}</Label>
        <Dial name={t('common.picker.hour')} columns={6} options={hours} onPick={onChange} />
        <Label kind="label">{t('common.picker.minute')}</Label>
        <Dial
          name={t('common.picker.tenMinutes')}
          columns={6}
          options={minutes(
            upTo(6).map((ten) => ten * 10),
            tens,
          )}
          onPick={onChange}
        />
        <Dial
          name={t('common.picker.minute')}
          columns={5}
          options={minutes(
            upTo(10).map((unit) => tens + unit),
            time.minute(),
          )}
          onPick={onChange}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  dial: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.sunken,
  },
  option: { flexGrow: 1, height: TARGET, justifyContent: 'center', borderRadius: RADIUS.field },
  text: { textAlign: 'center' },
  chosen: { backgroundColor: colors.mint },
  chosenText: { color: colors.onMint },
}));
