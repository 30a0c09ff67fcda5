import { Platform, Text, type TextProps } from 'react-native';
import type { Language } from '../../features/values';
import { useLocale } from '../../hooks/useLocale';
import type { Ink } from '../../theme/palettes';
import { textStyle, type TextVariant } from '../../theme/textVariants';
import { useSurface, useTheme } from '../../theme/useTheme';
import { scriptOf } from '../../utils/text';
import { FLOW } from './direction';

type Props = TextProps & {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'start' | 'center' | 'end';
  /** The text's own language, if it may differ from the app's. `auto` suits what users wrote. */
  language?: Language | 'auto';
  grow?: boolean;
};

/** Android clips ink that overhangs the ends of a line, as the calligraphic faces' does. */
const withRoomForInk = (variant: TextVariant, text: React.ReactNode) =>
  Platform.OS === 'android' && variant.startsWith('scripture') && typeof text === 'string'
    ? `\u00a0${text}\u00a0`
    : text;

export function AppText({
  variant = 'body',
  ink = 'text',
  align = 'start',
  language: own,
  grow,
  style,
  children,
  ...rest
}: Props) {
  const { language: appLanguage } = useLocale();
  const { textScale } = useTheme();
  const color = useSurface()[ink];
  const language = (own === 'auto' ? scriptOf(String(children)) : own) ?? appLanguage;
  const flow = FLOW[language];

  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage={language}
      // On a phone, only a View knows `aria-live`.
      accessibilityLiveRegion={rest['aria-live'] && 'polite'}
      // The page declares the app's language. Naming it again makes an `Intl.Locale` at each render.
      {...{ lang: language === appLanguage ? undefined : language, ...flow.props }}
      {...rest}
      style={[
        textStyle(variant, language, textScale),
        flow.style,
        {
          color,
          textAlign: align === 'center' ? align : flow[align],
          writingDirection: flow.direction,
          flexShrink: 1,
          minWidth: 0,
          maxWidth: '100%',
        },
        grow && { flex: 1 },
        style,
      ]}
    >
      {withRoomForInk(variant, children)}
    </Text>
  );
}
