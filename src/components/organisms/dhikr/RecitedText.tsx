import { citesQuran, type Quotation } from '../../../features/texts';
import { FONTS } from '../../../theme/fonts';
import { AppText } from '../../atoms/AppText';

type Props = {
  text: Quotation;
  variant?: 'scripture' | 'scriptureTitle';
  align?: 'start' | 'center';
  numberOfLines?: number;
};

const HAFS = { fontFamily: FONTS.hafs };

/** A text's Arabic. The Quran is always set in the Hafs font, which alone has all its marks. */
export function RecitedText({
  text,
  variant = 'scripture',
  align = 'center',
  numberOfLines,
}: Props) {
  return (
    <AppText
      variant={variant}
      language="ar"
      ink="heading"
      align={align}
      numberOfLines={numberOfLines}
      style={citesQuran(text.source) && HAFS}
      testID="recited-text"
    >
      {text.basmala ? `${text.basmala}\n${text.arabic}` : text.arabic}
    </AppText>
  );
}
