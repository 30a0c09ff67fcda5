import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import type { SetLine } from '../../../features/mushaf';
import { PAGES, verseAt, verseKey } from '../../../features/quran';
import { useReflectedVerses } from '../useReflectedVerses';
import { useBookmarkedVerses } from '../useBookmarks';

/** A small sign over the medallion of each verse that has a bookmark or a reflection. */
export function VerseBadges({ page, lines }: { page: number; lines: SetLine[] }) {
  const { from, to } = PAGES.range(page);
  const bookmarked = useBookmarkedVerses(from.surah, to.surah);
  const reflected = useReflectedVerses();
  const lastTokens = new Map(
    lines.flatMap(line => line.tokens.map(token => [token.verse, { line, token }])),
  );
  lastTokens.delete(-1);

  return [...lastTokens.values()].map(({ line, token: { verse, left, width } }) => {
    const key = verseKey(verseAt(verse));
    if (!bookmarked.includes(key) && !reflected.has(key)) return null;
    const size = line.size * 0.58;
    const top = line.baseline - line.size * 0.7 - size;
    return (
      <Row
        key={key}
        testID={`badge-${key}`}
        gap="none"
        justify="center"
        style={{ position: 'absolute', left, top, width }}
      >
        {bookmarked.includes(key) && <Icon icon={Bookmark} size={size} filled />}
        {reflected.has(key) && <Icon icon={Pencil} size={size} />}
      </Row>
    );
  });
}
