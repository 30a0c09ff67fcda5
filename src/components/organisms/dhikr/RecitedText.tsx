import { citesQuran, type Quotation } from '../../../features/texts';
import { FONTS } from '../../../theme/fonts';
import { AppText } from '../../atoms/AppText';

type Props = {
  text: Quotation;
  variant?: 'scripture' | 'scriptureTitle';
  align?: 'start' | 'center';
};

const HAFS = { fontFamily: FONTS.hafs };

/** A text's Arabic, never cut short. The Quran is set in Hafs, which alone has all its marks. */
export function RecitedText({ text, variant = 'scripture', align = 'center' }: Props) {
  return (
    <AppText
      variant={variant}
      language="ar"
      ink="heading"
      align={align}
      style={citesQuran(text.source) && HAFS}
      testID="recited-text"
    >
      {text.basmala ? `${text.basmala}\n${text.arabic}` : text.arabic}
    </AppText>
  );
}
