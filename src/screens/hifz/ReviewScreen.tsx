import { Loaded } from '../../components/molecules/Loaded';
import { BadLink } from '../../components/organisms/BadLink';
import { Screen } from '../../components/organisms/Screen';
import { joinReads } from '../../hooks/joinReads';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { loadQuranText } from '../../services/content/quranText';
import { HIFZ_PORTIONS } from '../../services/database/tables/study';
import { readPortion } from '../../services/records/hifzRecords';
import { Review } from './Review';

export function ReviewScreen() {
  const { t } = useLocale();
  const { id = '' } = useParams();
  const portion = useRecords(['portion', id], [HIFZ_PORTIONS], records => readPortion(records, id));
  const text = useContent(['quran'], loadQuranText);

  if (portion.data === null) return <BadLink reason={t('hifz.gone')} />;
  if (portion.data && text.data) return <Review key={id} portion={portion.data} text={text.data} />;
  return (
    <Screen title={t('hifz.review.title')}>
      <Loaded query={joinReads([portion, text], undefined)}>{() => null}</Loaded>
    </Screen>
  );
}
