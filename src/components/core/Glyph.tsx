import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useLook } from '@/src/hooks/useLook';
import type { Tone } from './Label';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides the tone. */
  color?: string;
  filled?: boolean;
}

/** An icon that only decorates: the control around it carries the name. */
export function Glyph({
  icon: Icon,
  size = 20,
  tone = 'text',
  color,
  filled,
}: Props): ReactElement {
  const { colors } = useLook();
  const ink = color ?? colors[tone];
  return <Icon aria-hidden size={size} color={ink} fill={filled ? ink : 'none'} />;
}
