import { Platform } from 'react-native';

const onWeb = Platform.OS === 'web';

const flowing = (direction: 'ltr' | 'rtl') =>
  ({
    /** Browsers take the direction from an attribute, and phones from a style. */
    props: onWeb ? { dir: direction } : {},
    style: onWeb ? {} : { direction },
    /** Phones read `left` as the side that a text starts on. */
    start: onWeb && direction === 'rtl' ? 'right' : 'left',
    end: onWeb && direction === 'rtl' ? 'left' : 'right',
    direction,
  }) as const;

export const FLOW = { en: flowing('ltr'), ar: flowing('rtl') };
