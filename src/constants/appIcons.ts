import night from '@/assets/icons/night.png';
import paper from '@/assets/icons/paper.png';
import pine from '@/assets/icons/pine.png';
import sunrise from '@/assets/icons/sunrise.png';

/** The alternate icons have the names that `app.config.ts` gives them. */
export const APP_ICONS = { default: pine, Paper: paper, Night: night, Sunrise: sunrise };

export type AppIconName = keyof typeof APP_ICONS;
