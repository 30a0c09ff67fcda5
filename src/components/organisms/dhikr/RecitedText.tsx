import { citesQuran, type Quotation } from '../../../features/texts';
import { FONTS } from '../../../theme/fonts';
import type { Ink } from '../../../theme/palettes';
import { AppText } from '../../atoms/AppText';

type Props = {
  text: Quotation;
  variant?: 'scripture' | 'scriptureTitle';
  ink?: Ink;
  align?: 'start' | 'center';
  numberOfLines?: number;
};

const HAFS = { fontFamily: FONTS.hafs };

/** A text's Arabic. The Quran is always set in the Hafs font, which alone has all its marks. */
export function RecitedText({
  text,
  variant = 'scripture',
  ink = 'heading',
  align = 'center',
  numberOfLines,
}: Props) {
  return (
    <AppText
      variant={variant}
      language="ar"
      ink={ink}
      align={align}
      numberOfLines={numberOfLines}
      style={citesQuran(text.source) && HAFS}
      testID="recited-text"
    >
      {text.basmala ? `${text.basmala}\n${text.arabic}` : text.arabic}
    </AppText>
  );
}
