import { joinReads, type Read } from '../../hooks/joinReads';
import { Loaded } from '../molecules/Loaded';
import { Screen } from './Screen';
import type { FrameProps } from './ScreenFrame';

type Props = Pick<FrameProps, 'title' | 'narrow'> & { reads: Read<unknown>[] };

/** Stands in for a screen until what it shows has been read, or says that it could not be. */
export function WaitingScreen({ reads, ...frame }: Props) {
  return (
    <Screen {...frame}>
      <Loaded query={joinReads(reads, undefined)}>{() => null}</Loaded>
    </Screen>
  );
}
