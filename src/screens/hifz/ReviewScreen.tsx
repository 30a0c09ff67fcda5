import { BadLink } from '../../components/organisms/BadLink';
import { WaitingScreen } from '../../components/organisms/WaitingScreen';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { useQuranText } from '../../hooks/useTexts';
import { HIFZ_PORTIONS } from '../../services/database/tables';
import { readPortion } from '../../services/records/hifzRecords';
import { Review } from './Review';

export function ReviewScreen() {
  const { t } = useLocale();
  const { id = '' } = useParams();
  const portion = useRecords(['portion', id], [HIFZ_PORTIONS], records => readPortion(records, id));
  const text = useQuranText();

  if (portion.data === null) return <BadLink reason={t('hifz.gone')} />;
  if (portion.data && text.data) return <Review key={id} portion={portion.data} text={text.data} />;
  return <WaitingScreen title={t('hifz.review.title')} reads={[portion, text]} />;
}
