import { useMemo } from 'react';
import {
  isOpeningPage,
  setPage,
  type Script,
  type SetLine,
  type Token,
} from '../../../features/mushaf';
import { verseAt, type VerseRef } from '../../../features/quran';
import { useScript } from '../../../hooks/useScript';
import { SPACE } from '../../../theme/metrics';
import { AfterFirstFrame } from '../../atoms/AfterFirstFrame';
import { Directed } from '../../atoms/Directed';
import { Column } from '../../atoms/Flex';
import { Loaded } from '../../molecules/Loaded';
import { PageOrnaments } from './PageOrnaments';
import { PageVerses } from './PageVerses';
import { ScriptInk } from './ScriptInk';
import { WordTouch, type WordHandlers } from './WordTouch';

type Props = WordHandlers & {
  page: number;
  /** The box to fit. A height of `width * PAGE_PROPORTION` or more uses all of the width. */
  width: number;
  height: number;
  /** Leaves words' places empty; medallions stay. A new function draws the page again. */
  isHidden?: (verse: VerseRef, word: number) => boolean;
  /** Draws marks under the glyphs, such as `ScriptMarks`. */
  underlay?: (lines: SetLine[]) => React.ReactNode;
};

function SetPage({
  script,
  page,
  width,
  height,
  isHidden,
  underlay,
  ...handlers
}: Props & { script: Script }) {
  const lines = useMemo(() => setPage(script, page, width, height), [script, page, width, height]);
  const hides = useMemo(
    () => isHidden && (({ verse, word }: Token) => word > 0 && isHidden(verseAt(verse), word)),
    [isHidden],
  );
  const shown = hides
    ? lines.map(line => ({ ...line, tokens: line.tokens.filter(token => !hides(token)) }))
    : lines;
  const box = { lines, width, height };

  return (
    <Directed language="en" testID={`mushaf-page-${page}`} style={{ width, height }}>
      <PageOrnaments {...box} isOpening={isOpeningPage(page)} />
      {underlay?.(lines)}
      <ScriptInk {...box} script={script} isHidden={hides} />
      {handlers.onWordPress && <WordTouch lines={lines} {...handlers} />}
      <AfterFirstFrame>
        <PageVerses {...{ script, lines, shown }} {...handlers} />
      </AfterFirstFrame>
    </Directed>
  );
}

/** The lines of one page, as in the Madinah print. */
export function MushafPage(props: Props) {
  const query = useScript();
  if (query.data) return <SetPage {...props} script={query.data} />;
  return (
    <Column
      justify="center"
      style={{ width: props.width, height: props.height, padding: SPACE.xl }}
    >
      <Loaded query={query}>{() => null}</Loaded>
    </Column>
  );
}
